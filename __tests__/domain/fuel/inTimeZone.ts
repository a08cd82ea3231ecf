import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Jest can't change a running test's time zone, so the script runs in a process of its own. */
export const inTimeZone = (zone, script) =>
  execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    cwd: path.join(__dirname, '../../../src/shared/domain'),
    env: { ...process.env, TZ: zone },
    encoding: 'utf8',
  }).trim();
