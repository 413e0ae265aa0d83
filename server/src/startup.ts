import {ConfigError, type Config, type ImageModelVariables} from './config.js';
import {openDatabase} from './db/openDatabase.js';
import type {Dependencies} from './dependencies.js';
import {createHttpImageModel} from './imageModel/httpImageModel.js';
import type {ImageModel} from './imageModel/imageModel.js';
import {createLogger} from './logger.js';
import {createSmtpMailer} from './mail/smtpMailer.js';
import {Metrics} from './metrics.js';
import {createAppStoreVerifier} from './receiptVerifiers/appStoreVerifier.js';
import {createPlayStoreVerifier} from './receiptVerifiers/playStoreVerifier.js';

export function createConfiguredImageModel(variables: ImageModelVariables): ImageModel {
  return createHttpImageModel({
    baseUrl: variables.IMAGE_MODEL_URL,
    apiKey: variables.IMAGE_MODEL_API_KEY,
    modelName: variables.IMAGE_MODEL_NAME,
    processorName: variables.IMAGE_MODEL_PROCESSOR_NAME,
    quality: variables.IMAGE_MODEL_QUALITY,
    maxPixelCount: variables.IMAGE_MODEL_MAX_PIXELS,
  });
}

/** Connects to the database, migrates it, and creates the real service clients. */
export async function createProductionDependencies(config: Config): Promise<Dependencies> {
  const logger = createLogger(config.LOG_LEVEL);
  const pool = await openDatabase(config.DATABASE_URL, logger, config.DATABASE_POOL_SIZE);
  return {
    pool,
    logger,
    metrics: new Metrics(pool),
    imageModel: createConfiguredImageModel(config),
    mailer: createSmtpMailer({smtpUrl: config.SMTP_URL, sender: config.MAIL_FROM}),
    receiptVerifiers: {
      app_store: createAppStoreVerifier({
        bundleId: config.APP_STORE_BUNDLE_ID,
        appAppleId: config.APP_STORE_APP_ID,
        rootCertificate: config.APP_STORE_ROOT_CERTIFICATE_FILE,
        checksRevocation: true,
      }),
      play_store: createPlayStoreVerifier({
        packageName: config.PLAY_PACKAGE_NAME,
        serviceAccount: config.PLAY_SERVICE_ACCOUNT_FILE,
      }),
    },
    settings: {
      hashSecret: config.HASH_SECRET,
      trustedProxyCount: config.TRUSTED_PROXY_COUNT,
      sandboxDailyCreditLimit: config.SANDBOX_DAILY_CREDIT_LIMIT,
      writesPerOwnerPerMinute: config.WRITES_PER_OWNER_PER_MINUTE,
      writesPerIpPerMinute: config.WRITES_PER_IP_PER_MINUTE,
      signInsPerDevicePerHour: config.SIGN_INS_PER_DEVICE_PER_HOUR,
      signInsPerIpPerHour: config.SIGN_INS_PER_IP_PER_HOUR,
      sentResultRefundLimit: config.SENT_RESULT_REFUND_LIMIT,
      refundedJobsPerOwnerPerDay: config.REFUNDED_JOBS_PER_OWNER_PER_DAY,
      jobsPerDay: config.JOBS_PER_DAY ?? null,
      jobDeadlineSeconds: config.JOB_DEADLINE_SECONDS,
      workerConcurrency: config.WORKER_CONCURRENCY,
      shutdownTimeoutMs: (config.SHUTDOWN_TIMEOUT_SECONDS ?? config.JOB_DEADLINE_SECONDS) * 1000,
    },
  };
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
