import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import type { Pool } from 'pg';
import { onTestFinished } from 'vitest';

/** A loopback TCP proxy to PostgreSQL that looks like a restart to its own clients and disturbs no others. */
export async function startDatabaseProxy(databaseUrl: string, databaseOwner: Pool) {
  const target = new URL(databaseUrl);
  const upstreamSockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer((socket) => {
    if (!isAvailable) return void socket.resetAndDestroy();
    const upstreamSocket = connect(Number(target.port || 5432), target.hostname);
    upstreamSockets.add(upstreamSocket);
    pipeline(socket, upstreamSocket, socket, () => upstreamSockets.delete(upstreamSocket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const destroyConnections = () => upstreamSockets.forEach((socket) => socket.destroy());
  onTestFinished(() => {
    server.close();
    destroyConnections();
  });

  /** Terminates the proxied backends with the error of a real shutdown, and resets every new connection. */
  async function beginOutage() {
    isAvailable = false;
    await databaseOwner.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND client_port = ANY($1)',
      [[...upstreamSockets].map(({ localPort }) => localPort)],
    );
    destroyConnections();
  }

  function endOutage() {
    isAvailable = true;
  }

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url: url.href, beginOutage, endOutage };
}
