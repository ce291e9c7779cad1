import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import type { Pool } from 'pg';
import { onTestFinished } from 'vitest';

/** A loopback TCP proxy to PostgreSQL that looks like a restart or a failover to its own clients and disturbs no others. */
export async function startDatabaseProxy(databaseUrl: string, databaseOwner: Pool) {
  const target = new URL(databaseUrl);
  const upstreamSocketsByClient = new Map<Socket, Socket>();
  let isAvailable = true;

  const server = createServer((socket) => {
    if (!isAvailable) return void socket.resetAndDestroy();
    const upstreamSocket = connect(Number(target.port || 5432), target.hostname);
    upstreamSocketsByClient.set(socket, upstreamSocket);
    pipeline(socket, upstreamSocket, socket, () => upstreamSocketsByClient.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const destroyConnections = () => upstreamSocketsByClient.forEach((socket) => socket.destroy());
  onTestFinished(() => {
    server.close();
    destroyConnections();
  });

  /** Terminates the proxied backends with the error of a real shutdown, and resets every new connection. */
  async function beginOutage() {
    isAvailable = false;
    await databaseOwner.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND client_port = ANY($1)',
      [[...upstreamSocketsByClient.values()].map(({ localPort }) => localPort)],
    );
    destroyConnections();
  }

  function endOutage() {
    isAvailable = true;
  }

  /** Discards what clients send on the open connections, and accepts new ones. Resolves on the first discarded byte. */
  function freezeConnections() {
    return new Promise((resolve) => {
      for (const [socket, upstreamSocket] of upstreamSocketsByClient) {
        upstreamSocket.unpipe();
        socket.unpipe().on('data', resolve).resume();
      }
    });
  }

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url: url.href, beginOutage, endOutage, freezeConnections };
}
