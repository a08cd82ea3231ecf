import { once } from 'node:events';
import { createServer, request } from 'node:http';

import { serveSite } from './serveSite';
import { spawnServer } from '../../__tests__/support/serverProcess';
import { startSmtpInbox } from '../../__tests__/support/smtpInbox';
import { createTestDatabase } from '../../__tests__/support/testDatabase';

/** The server's address in `npm run build:sync`. As a path, it ties the build to no port. */
const API_PATH = '/sync-api';

/** Playwright fixtures: the production app and server, on PostgreSQL and a loopback mail server. */
export const syncSite = {
  async database({}, provide) {
    const database = await createTestDatabase();
    await provide(database);
    await database.drop();
  },

  async inbox({}, provide) {
    const inbox = await startSmtpInbox();
    await provide(inbox);
    await inbox.close();
  },

  async server({ database, inbox }, provide) {
    const server = await spawnServer({
      DATABASE_URL: database.url,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'codes@example.com',
    });
    await provide(server);
    await server.stop();
  },

  /** A proxy in front of both, as in a deployment. */
  async baseURL({ server }, provide) {
    const site = await serveSite('dist/sync');
    const proxy = createServer((incoming, outgoing) => {
      const { url, method, headers } = incoming;
      const target = url.startsWith(`${API_PATH}/`)
        ? server.url + url.slice(API_PATH.length)
        : site.url + url;
      const onward = request(target, { method, headers }, (reply) =>
        reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers)),
      );
      incoming.pipe(onward.on('error', () => outgoing.destroy()));
    }).listen(0, '127.0.0.1');
    await once(proxy, 'listening');
    await provide(`http://127.0.0.1:${proxy.address().port}`);
    proxy.close().closeAllConnections();
    site.close();
  },
};
