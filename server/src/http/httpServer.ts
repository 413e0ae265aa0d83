import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';
import {ConfigError} from '../config.js';
import type {Stoppable} from '../shutdown.js';

/** Above the usual 60 s of proxies, so that none reuses a connection as this server closes it. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** The longest upload or download. Above the app's 60 s transfer timeout. */
export const TRANSFER_TIMEOUT_MS = 70_000;
const SOCKET_TIMEOUT_MS = 30_000;
const DRAIN_INTERVAL_MS = 100;

interface HttpServerOptions {
  host?: string;
  /** 0 picks a free port. */
  port?: number;
  /** How long `stop` waits for requests in progress before it closes their connections. */
  shutdownTimeoutMs?: number;
  /** Closes a connection that transfers nothing for this long during a request. 0 disables it. */
  socketTimeoutMs?: number;
  /** The prefix of the HOST and PORT variables, for the error when the address is in use. */
  variablePrefix?: string;
}

interface HttpServer extends Stoppable {
  port: number;
  loopbackUrl: string;
}

export async function startHttpServer(
  listener: RequestListener,
  {
    host = '127.0.0.1',
    port = 0,
    shutdownTimeoutMs = 0,
    socketTimeoutMs = SOCKET_TIMEOUT_MS,
    variablePrefix = '',
  }: HttpServerOptions = {},
): Promise<HttpServer> {
  const server = createServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: TRANSFER_TIMEOUT_MS},
    listener,
  );
  server.setTimeout(socketTimeoutMs);
  server.listen(port, host);
  await once(server, 'listening').catch((error: Error) => {
    throw new ConfigError(
      `Cannot listen (${error.message}). Set another ${variablePrefix}HOST or ${variablePrefix}PORT.`,
    );
  });
  const address = server.address() as AddressInfo;

  return {
    port: address.port,
    loopbackUrl: `http://127.0.0.1:${address.port}`,
    async stop() {
      const drainTimer = setInterval(() => server.closeIdleConnections(), DRAIN_INTERVAL_MS);
      const timeoutTimer = setTimeout(() => server.closeAllConnections(), shutdownTimeoutMs);
      await once(server.close(), 'close');
      clearInterval(drainTimer);
      clearTimeout(timeoutTimer);
    },
  };
}
