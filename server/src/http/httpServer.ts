import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http, { type RequestListener } from 'node:http';
import https from 'node:https';
import { StartupError, type Config } from '../config';
import { handleClientError } from './errorHandler';

export interface HttpTimeouts {
  /** For the TLS handshake, and again for a request's headers. */
  headersMs: number;
  /** For a whole request to arrive. It does not limit the response, so an event stream outlives it. */
  requestMs: number;
  /** For a connection on which no byte moves, such as a download that the client has stopped reading. */
  inactivityMs: number;
}

/** The last two exceed the 120 s that the app allows for an upload, and the event streams' heartbeat interval. */
export const HTTP_TIMEOUTS: HttpTimeouts = { headersMs: 30_000, requestMs: 150_000, inactivityMs: 150_000 };

// Above a proxy's usual 60 s, so that the proxy never reuses a connection that this server is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const TIMEOUT_CHECK_INTERVAL_MS = 1_000;
const IDLE_CHECK_INTERVAL_MS = 100;

function createTlsServer(certFile: string, keyFile: string, options: https.ServerOptions): https.Server {
  try {
    return https.createServer({ ...options, cert: readFileSync(certFile), key: readFileSync(keyFile) });
  } catch (error) {
    throw new StartupError(
      `TLS_CERT_FILE "${certFile}" and TLS_KEY_FILE "${keyFile}" must be a readable PEM certificate and its key (${error})`,
    );
  }
}

export function createHttpServer(config: Config, app: RequestListener, timeouts = HTTP_TIMEOUTS): http.Server {
  const options = {
    headersTimeout: timeouts.headersMs,
    requestTimeout: timeouts.requestMs,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS,
  };
  const server: http.Server =
    config.TLS_CERT_FILE && config.TLS_KEY_FILE
      ? createTlsServer(config.TLS_CERT_FILE, config.TLS_KEY_FILE, { ...options, handshakeTimeout: timeouts.headersMs })
      : http.createServer(options);
  return server.setTimeout(timeouts.inactivityMs).on('request', app).on('clientError', handleClientError);
}

export async function startListening(server: http.Server, { HOST, PORT }: Config): Promise<void> {
  await once(server.listen(PORT, HOST), 'listening').catch((error: unknown) => {
    throw new StartupError(`Cannot listen on HOST "${HOST}" and PORT ${PORT} (${error})`);
  });
}

/** Refuses new connections, and resolves once every request in flight has its response. */
export async function closeHttpServer(server: http.Server): Promise<void> {
  // close() ends only the connections that are idle at that moment. The others would be kept alive and reused.
  server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
}
