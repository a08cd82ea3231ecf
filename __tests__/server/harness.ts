import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { Client } from 'pg';

import { createHttpSyncService } from '@/shared/lib/sync/httpSyncService';

import { createApp } from '../../server/app';
import { createSmtpMailer } from '../../server/mail/smtpMailer';
import { productionSettings, readSettings } from '../../server/settings';
import { startSmtpInbox } from '../support/smtpInbox';
import { START } from '../support/syncRecords';
import { createTestDatabase } from '../support/testDatabase';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

export const newEmail = () => `${randomUUID()}@example.com`;
export const otherCode = (code: string, step = 1) =>
  String((Number(code) + step) % 1e8).padStart(8, '0');

export async function until(isTrue) {
  for (let tries = 0; !(await isTrue()); tries++) {
    if (tries > 1000) throw new Error(`Never became true: ${isTrue}`);
    await sleep(20);
  }
}

/** A signed-in device that keeps its cursor. */
export async function signIn({ service, codeFor }, email = newEmail()) {
  await service.requestCode(email);
  const session = await service.redeemCode(email, codeFor(email));
  const device = {
    ...session,
    email,
    cursor: null,
    async sync(changes = [], through = service) {
      const reply = await through.sync(session.token, { cursor: device.cursor, changes });
      device.cursor = reply.cursor;
      return reply;
    },
    upload: (id, bytes, scenarioId = randomUUID()) =>
      service.uploadPhoto(session.token, { id, scenarioId }, bytes),
    download: (id) => service.downloadPhoto(session.token, id),
  };
  return device;
}

/** The real server in this process, on its own database and SMTP server, with a clock to turn. */
export async function startBackend() {
  const database = await createTestDatabase();
  const inbox = await startSmtpInbox();
  const clock = { now: START };
  const apps = [];
  const env = {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Tallylane <codes@example.com>',
    SIGN_IN_RATE_LIMIT: '10000',
    RATE_LIMIT: '100000',
  };

  async function addInstance(overrides = {}) {
    const settings = readSettings(productionSettings, {
      ...env,
      LOG_LEVEL: 'silent',
      ...overrides,
    });
    const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
    const app = await createApp({ settings, mailer, now: () => clock.now });
    apps.push(app);
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    return { url, service: createHttpSyncService(url), close: () => app.close() };
  }

  return {
    ...(await addInstance()),
    database,
    inbox,
    codeFor: inbox.codeFor,
    clock,
    env,
    addInstance,
    /** An instance sweeps when it starts, and finishes that before it stops. */
    sweep: async () => (await addInstance()).close(),

    /** Keeps an account's next write waiting in the middle of its transaction. */
    async holdAccount(accountId) {
      const client = new Client(database.url).on('error', () => {});
      await client.connect();
      await client.query('begin');
      await client.query('select from accounts where id = $1 for update', [accountId]);
      const waiters = `select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`;
      return {
        untilAwaited: () => until(async () => (await database.query(waiters)).length > 0),
        release: () => client.end(),
      };
    },

    async close() {
      await Promise.all(apps.map((app) => app.close()));
      await inbox.close();
      await database.drop();
    },
  };
}
