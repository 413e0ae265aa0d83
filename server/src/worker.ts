import {configSchema, parseEnvironment} from './config.js';
import {startQueueWorker} from './queue/queueWorker.js';
import {shutDownOnSignal} from './shutdown.js';
import {createProductionDependencies, exitWithError} from './startup.js';

try {
  const config = parseEnvironment(configSchema, process.env);
  const dependencies = await createProductionDependencies(config);
  const worker = await startQueueWorker(dependencies);
  dependencies.logger.info({concurrency: config.WORKER_CONCURRENCY}, 'worker started');
  await shutDownOnSignal(dependencies, [worker]);
} catch (error) {
  exitWithError(error);
}
