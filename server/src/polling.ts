import type {Logger} from 'pino';
import type {Stoppable} from './shutdown.js';

/**
 * Calls `poll` every `intervalMs`, skipping a call while the previous one runs. Logs failures to
 * `logger`, whose bindings must name the poll.
 */
export function startPolling(
  logger: Logger,
  intervalMs: number,
  poll: () => Promise<void>,
): Stoppable {
  let activePoll: Promise<void> | undefined;
  const timer = setInterval(() => {
    activePoll ??= poll()
      .catch((error: unknown) => logger.warn({err: error}, 'poll failed'))
      .finally(() => {
        activePoll = undefined;
      });
  }, intervalMs);

  return {
    async stop() {
      clearInterval(timer);
      await activePoll;
    },
  };
}
