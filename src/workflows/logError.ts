import {getErrorCode} from '../api/getErrorCode';
import type {AppContext} from './AppContext';

/**
 * Passes `error` to the logger, unless it is an expected condition such as `offline` or
 * `storage_full`. A `catch` that does not rethrow calls this.
 */
export function logError({services}: Pick<AppContext, 'services'>, error: unknown): void {
  if (getErrorCode(error) === 'unexpected') {
    services.logger.logError(error);
  }
}

/** Waits for every task, and passes each rejection to `logError`. Never rejects. */
export async function settleTasks(context: AppContext, tasks: Promise<unknown>[]): Promise<void> {
  await Promise.all(tasks.map(task => task.catch(error => logError(context, error))));
}
