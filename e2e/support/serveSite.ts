import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';

import sirv from 'sirv';

/** Serves an exported site on a free loopback port, with every route falling back to index.html. */
export async function serveSite(folder) {
  if (!existsSync(folder))
    throw new Error(`${folder} is missing. Build it first: see "Tests" in docs/architecture.md.`);
  const server = createServer(sirv(folder, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
