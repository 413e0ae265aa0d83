import type {Dependencies} from './dependencies.js';

export interface Stoppable {
  /** Accepts no new work, and resolves when the work in progress has ended. */
  stop(): Promise<void>;
}

/** On SIGTERM or SIGINT, stops `components`, closes the database pool and exits. */
export async function shutDownOnSignal(
  {pool, logger}: Dependencies,
  components: Stoppable[],
): Promise<never> {
  const signal = await new Promise<NodeJS.Signals>(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  logger.info({signal}, 'shutting down');
  await Promise.all(components.map(component => component.stop()));
  await pool.end();
  process.exit(0);
}
