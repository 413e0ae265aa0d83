import type {Logger} from 'pino';
import type {Pool} from './db/pool.js';
import type {ImageModel} from './imageModel/imageModel.js';
import type {Mailer} from './mail/mailer.js';
import type {Metrics} from './metrics.js';
import type {ReceiptVerifiers} from './receiptVerifiers/receiptVerifier.js';

/** `.env.example` describes the variable behind each setting. */
export interface Settings {
  hashSecret: string;
  trustedProxyCount: number;
  sandboxDailyCreditLimit: number;
  writesPerOwnerPerMinute: number;
  writesPerIpPerMinute: number;
  signInsPerDevicePerHour: number;
  signInsPerIpPerHour: number;
  sentResultRefundLimit: number;
  refundedJobsPerOwnerPerDay: number;
  jobsPerDay: number | null;
  jobDeadlineSeconds: number;
  workerConcurrency: number;
  shutdownTimeoutMs: number;
}

/** An entry point creates these, and passes them to the API and the worker. */
export interface Dependencies {
  pool: Pool;
  logger: Logger;
  metrics: Metrics;
  imageModel: ImageModel;
  mailer: Mailer;
  receiptVerifiers: ReceiptVerifiers;
  settings: Settings;
}
