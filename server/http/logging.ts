import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

declare module 'fastify' {
  interface FastifyRequest {
    /** Most calls are syncs that carry nothing either way, and would bury the rest of the log. */
    isRoutine: boolean;
  }
}

type Failure = Error & { code?: string };

/** An error and its causes in a line. Drizzle's own message lists the query's values, so it's cut. */
export function describeError(error: Failure): string {
  const own = error instanceof DrizzleQueryError ? 'Query failed' : error.message || error.code;
  return error.cause ? `${own}: ${describeError(error.cause as Failure)}` : `${own}`;
}

export function serializeError(error: Failure) {
  const source = error instanceof DrizzleQueryError ? (error.cause as Failure) : error;
  const { name, code, stack = '' } = source;
  return { type: name, code, message: describeError(error), stack };
}

/** One line a call. It names the route, not the URL, so nothing that a caller typed is logged. */
export function logCalls(app: FastifyInstance) {
  app.decorateRequest('isRoutine', false);
  app.addHook('onResponse', (request, reply, done) => {
    const { method, ip, routeOptions, isRoutine } = request;
    const ms = Math.round(reply.elapsedTime);
    const call = { method, route: routeOptions.url, status: reply.statusCode, ms, ip };
    request.log[isRoutine ? 'debug' : 'info'](call, 'call');
    done();
  });
}
