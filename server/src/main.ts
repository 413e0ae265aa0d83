import {createApp} from './app.js';
import {configSchema, parseEnvironment} from './config.js';
import {startExpirySweep} from './expirySweep.js';
import {startHttpServer} from './http/httpServer.js';
import {startMetricsServer} from './metricsServer.js';
import {startQueueWorker} from './queue/queueWorker.js';
import {shutDownOnSignal} from './shutdown.js';
import {createProductionDependencies, exitWithError} from './startup.js';

try {
  const config = parseEnvironment(configSchema, process.env);
  const dependencies = await createProductionDependencies(config);
  const server = await startHttpServer(createApp(dependencies), {
    host: config.HOST,
    port: config.PORT,
    shutdownTimeoutMs: dependencies.settings.shutdownTimeoutMs,
  });
  const components = [server, startExpirySweep(dependencies)];
  if (config.METRICS_PORT !== undefined) {
    components.push(
      await startMetricsServer(dependencies, config.METRICS_HOST, config.METRICS_PORT),
    );
  }
  if (config.RUN_WORKER) {
    components.push(await startQueueWorker(dependencies));
  }
  dependencies.logger.info({host: config.HOST, port: server.port}, 'API started');
  await shutDownOnSignal(dependencies, components);
} catch (error) {
  exitWithError(error);
}
