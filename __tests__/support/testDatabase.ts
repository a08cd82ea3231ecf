import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';

import { Client } from 'pg';

import { withDefaultUser } from '../../server/db/address';

const DEBIAN_SOCKET = '/var/run/postgresql';

const serverUrl = () =>
  withDefaultUser(
    process.env.DATABASE_URL ||
      (existsSync(DEBIAN_SOCKET)
        ? `postgresql:///postgres?host=${DEBIAN_SOCKET}`
        : 'postgresql://localhost/postgres'),
  );

const ADVICE = `The tests need a running PostgreSQL, and a role that may create databases.
  Debian, Ubuntu: sudo service postgresql start && sudo -u postgres createuser --createdb "$USER"
  Homebrew:       brew services start postgresql@17
  Elsewhere:      set DATABASE_URL=postgresql://user:password@host/postgres`;

async function queryOnce(url: string, text: string, values?: unknown[]) {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Makes an empty database on the server at DATABASE_URL, by default the local one. */
export async function createTestDatabase(server = serverUrl()) {
  const name = `tallylane_test_${randomBytes(6).toString('hex')}`;
  const onServer = (text: string, values?: unknown[]) => queryOnce(server, text, values);
  await onServer(`create database ${name}`).catch((error) => {
    throw new Error(`Cannot make a test database: ${error.message || error.code}\n${ADVICE}`);
  });
  const url = server.replace(/^([a-z]+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

  return {
    url,
    query: (text: string, values?: unknown[]) => queryOnce(url, text, values),
    dropConnections: () =>
      onServer(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = $1 and usename = current_user`,
        [name],
      ),
    allowConnections: (allowed: boolean) =>
      onServer(`alter database ${name} allow_connections ${allowed}`),
    drop: () => onServer(`drop database ${name} with (force)`),
  };
}
