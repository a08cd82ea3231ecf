import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** What the routes are handed. */
export interface Context {
  settings: Settings;
  database: Database;
  mailer: Mailer;
  now: () => number;
}
