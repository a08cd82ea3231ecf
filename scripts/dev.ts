// Starts the app from the dev entry and, when DATABASE_URL is set, the real sync server beside it.
import { spawn } from 'node:child_process';

const { DATABASE_URL, HOST = '127.0.0.1', PORT = '8787' } = process.env;
const run = (args: string[], options = {}) =>
  spawn(process.execPath, args, { stdio: 'inherit', ...options });

const server = DATABASE_URL ? run(['--import', 'tsx', 'dev/server/main.ts']) : undefined;
const app = run([require.resolve('expo/bin/cli'), 'start', '--web', ...process.argv.slice(2)], {
  cwd: 'dev',
  env: { ...(server && { EXPO_PUBLIC_SYNC_URL: `http://${HOST}:${PORT}` }), ...process.env },
});

const stopBoth = () => [server, app].forEach((child) => child?.kill());
for (const child of [server, app]) {
  child?.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
