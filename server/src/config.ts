import {createPrivateKey, X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {z} from 'zod';

/** A cause that the operator can fix. Entry points print its message without a stack trace. */
export class ConfigError extends Error {}

const integerSchema = z.coerce.number('must be a number').int();
/** Not coerced, so that an unset variable is reported as unset. */
const requiredIntegerSchema = z.string().regex(/^\d+$/, 'must be a number').transform(Number);

function createIntegerSchema(minimum: number, defaultValue: number): z.ZodType<number> {
  return integerSchema.min(minimum).default(defaultValue);
}

/** The variable holds a path, and its parsed value is the file's parsed content. */
function createFileSchema<Content>(
  description: string,
  parseContent: (bytes: Buffer) => Content,
): z.ZodType<Content> {
  return z.string().transform((path, context) => {
    try {
      return parseContent(readFileSync(path));
    } catch {
      context.addIssue(`${path} is not a readable ${description}`);
      return z.NEVER;
    }
  });
}

function parseServiceAccount(bytes: Buffer): {email: string; key: string} {
  const {client_email: email, private_key: key} = z
    .object({client_email: z.string(), private_key: z.string()})
    .parse(JSON.parse(new TextDecoder().decode(bytes)));
  // Throws on an invalid key, which would otherwise fail at the first purchase.
  createPrivateKey(key);
  return {email, key};
}

export const databaseUrlSchema = z
  .string()
  .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL');

const portSchema = integerSchema.min(0).max(65_535);

export const listenerVariablesSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
});

export const imageModelVariablesSchema = z.object({
  IMAGE_MODEL_URL: z.string().pipe(z.url({protocol: /^https?$/, error: 'must be an http(s) URL'})),
  IMAGE_MODEL_API_KEY: z.string(),
  IMAGE_MODEL_NAME: z.string(),
  IMAGE_MODEL_PROCESSOR_NAME: z.string(),
  IMAGE_MODEL_QUALITY: z.string().default('medium'),
  IMAGE_MODEL_MAX_PIXELS: createIntegerSchema(1_000_000, 8_294_400),
});

export type ImageModelVariables = z.infer<typeof imageModelVariablesSchema>;

/** The production configuration. `.env.example` describes each variable. */
export const configSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  HASH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  ...imageModelVariablesSchema.shape,
  SMTP_URL: z.string().pipe(z.url({protocol: /^smtps?$/, error: 'must be an smtp(s) URL'})),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: requiredIntegerSchema,
  APP_STORE_ROOT_CERTIFICATE_FILE: createFileSchema(
    'X.509 certificate',
    bytes => new X509Certificate(bytes).raw,
  ),
  PLAY_PACKAGE_NAME: z.string(),
  PLAY_SERVICE_ACCOUNT_FILE: createFileSchema('service account key', parseServiceAccount),
  TRUSTED_PROXY_COUNT: requiredIntegerSchema,

  ...listenerVariablesSchema.shape,
  RUN_WORKER: z.stringbool().default(true),
  WORKER_CONCURRENCY: createIntegerSchema(1, 100),
  DATABASE_POOL_SIZE: createIntegerSchema(2, 20),
  // Node's fetch times out after 300 s.
  JOB_DEADLINE_SECONDS: integerSchema.min(1).max(300).default(90),
  SHUTDOWN_TIMEOUT_SECONDS: integerSchema.min(0).optional(),
  SANDBOX_DAILY_CREDIT_LIMIT: createIntegerSchema(0, 0),
  WRITES_PER_OWNER_PER_MINUTE: createIntegerSchema(1, 240),
  WRITES_PER_IP_PER_MINUTE: createIntegerSchema(1, 3000),
  SIGN_INS_PER_DEVICE_PER_HOUR: createIntegerSchema(1, 60),
  SIGN_INS_PER_IP_PER_HOUR: createIntegerSchema(1, 1200),
  SENT_RESULT_REFUND_LIMIT: createIntegerSchema(0, 6),
  REFUNDED_JOBS_PER_OWNER_PER_DAY: createIntegerSchema(1, 60),
  JOBS_PER_DAY: integerSchema.min(1).optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.infer<typeof configSchema>;

/** A blank variable counts as unset. Throws one ConfigError that names every invalid variable. */
export function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: NodeJS.ProcessEnv,
): Variables {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(entries), {
    error: issue => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new ConfigError(['Invalid configuration (see .env.example):', ...lines].join('\n'));
  }
  return result.data;
}
