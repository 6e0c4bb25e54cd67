import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface StaticServer {
  url: string;
  close(): void;
}

/** Serves `directory` on a free loopback port. */
export async function serveDirectory(directory: string): Promise<StaticServer> {
  const server = createServer(sirv(directory, { dev: true, single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
