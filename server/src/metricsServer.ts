import express from 'express';
import {collectDefaultMetrics} from 'prom-client';
import type {Dependencies} from './dependencies.js';
import {createErrorHandler} from './http/errorHandler.js';
import {startHttpServer} from './http/httpServer.js';
import type {Stoppable} from './shutdown.js';

/** Serves `GET /metrics` without authentication, so `host` must not be public. */
export async function startMetricsServer(
  dependencies: Dependencies,
  host: string,
  port: number,
): Promise<Stoppable> {
  const {registry} = dependencies.metrics;
  collectDefaultMetrics({register: registry});
  const app = express()
    .get('/metrics', async (_request, response) => {
      const text = await registry.metrics();
      response.type(registry.contentType).send(text);
    })
    .use(createErrorHandler(dependencies));
  const server = await startHttpServer(app, {host, port, variablePrefix: 'METRICS_'});
  dependencies.logger.info(
    {metricsUrl: `http://${host}:${server.port}/metrics`},
    'metrics started',
  );
  return server;
}
