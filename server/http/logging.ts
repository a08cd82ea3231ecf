import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';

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
export async function logCall(request: FastifyRequest, reply: FastifyReply) {
  const { method, ip, routeOptions } = request;
  const ms = Math.round(reply.elapsedTime);
  request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms, ip }, 'call');
}
