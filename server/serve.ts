import type { FastifyInstance } from 'fastify';

import { describeError } from './http/logging';
import type { Settings } from './settings';

const SHUTDOWN_LIMIT_MS = 25_000;

/** Listens until SIGTERM or SIGINT, then lets the calls under way finish. */
export async function serve(app: FastifyInstance, { HOST, PORT }: Settings) {
  let isStopping = false;

  async function stop(signal: string) {
    // Ctrl-C can arrive twice: from the terminal, and passed on by npm.
    if (isStopping) return;
    isStopping = true;
    app.log.info({ signal }, 'stopping');
    const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_LIMIT_MS);
    await app.close();
    clearTimeout(deadline);
    app.log.info('stopped');
  }

  process.on('SIGTERM', stop).on('SIGINT', stop);
  await app.listen({ host: HOST, port: PORT });
}

export function refuseToStart(error: Error): never {
  console.error(`The sync server cannot start: ${describeError(error)}`);
  process.exit(1);
}
