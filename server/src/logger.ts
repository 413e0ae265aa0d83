import {pino, type DestinationStream, type LevelWithSilent, type Logger} from 'pino';

/** Keeps an allowlist of fields, because libraries attach row values and requests to errors. */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return {type: typeof error};
  }
  return {
    type: error.constructor.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
