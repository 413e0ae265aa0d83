import {configSchema, parseEnvironment} from './config.js';
import {startMetricsServer} from './metricsServer.js';
import {startQueueWorker} from './queue/queueWorker.js';
import {shutDownOnSignal, type Stoppable} from './shutdown.js';
import {createProductionDependencies, exitWithError} from './startup.js';

try {
  const config = parseEnvironment(configSchema, process.env);
  const dependencies = await createProductionDependencies(config);
  const components: Stoppable[] = [];
  if (config.METRICS_PORT !== undefined) {
    components.push(
      await startMetricsServer(dependencies, config.METRICS_HOST, config.METRICS_PORT),
    );
  }
  components.push(await startQueueWorker(dependencies));
  dependencies.logger.info({concurrency: config.WORKER_CONCURRENCY}, 'worker started');
  await shutDownOnSignal(dependencies, components);
} catch (error) {
  exitWithError(error);
}
