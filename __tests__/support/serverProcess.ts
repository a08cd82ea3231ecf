import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const root = path.join(__dirname, '../..');
const KEPT_OUTPUT = 1_000_000;

/** Runs a server entry on a free loopback port, with no settings but those given. */
export async function spawnServer(settings: Record<string, string>, entry = 'server/main.ts') {
  const connectionDefaults = Object.entries(process.env).filter(([name]) =>
    /^(PATH|HOME|PG\w+)$/.test(name),
  );
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    cwd: root,
    env: { ...Object.fromEntries(connectionDefaults), PORT: '0', ...settings },
  });
  const exited = once(child, 'close').then(([code]) => code);
  let output = '';

  const url = await new Promise<string>((resolve, reject) => {
    function collect(chunk: Buffer) {
      if (output.length > KEPT_OUTPUT) return;
      output += chunk;
      const address = output.match(/listening at (http:[^"\s]+)["\s]/)?.[1];
      if (address) resolve(address);
    }
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    exited.then((code) => reject(new Error(`Exited with ${code}: ${output}`)), reject);
  });

  return {
    url,
    pid: child.pid,
    output: () => output,
    /** Gives the exit code. */
    stop() {
      child.kill('SIGTERM');
      return exited;
    },
  };
}
