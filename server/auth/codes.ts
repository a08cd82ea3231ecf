import { randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

import { and, eq, gt, sql } from 'drizzle-orm';

import { SIGN_IN_LIMITS } from '@/shared/domain/sync/limits';
import { Refusal } from '@/shared/domain/sync/refusal';

import type { Queries } from '../db/database';
import { signInCodes } from '../db/schema';

const { codeDigits, codeLifeMs, codeTries, codesPerWindow, codeWindowMs } = SIGN_IN_LIMITS;
const { issuedAt, triesLeft } = signInCodes;

interface HashedCode {
  email: string;
  hash: string;
}

export const randomCode = () => String(randomInt(10 ** codeDigits)).padStart(codeDigits, '0');

/** A slow hash: with a fast one, a reader of the table could try every code within its life. */
export async function hashCode(email: string, code: string): Promise<HashedCode> {
  const key = await promisify<string, string, number, Buffer>(scrypt)(code, email, 32);
  return { email, hash: key.toString('hex') };
}

/** Replaces the address's code, unless it has had its share for the hour. */
export async function saveCode(queries: Queries, { email, hash }: HashedCode, now: number) {
  const oldestCounted = sql`coalesce(${issuedAt}[${codesPerWindow}], '-infinity')`;
  const { rowCount } = await queries
    .insert(signInCodes)
    .values({ email, hash, triesLeft: codeTries, issuedAt: [new Date(now)] })
    .onConflictDoUpdate({
      target: signInCodes.email,
      set: {
        hash,
        triesLeft: codeTries,
        issuedAt: sql`(excluded.issued_at || ${issuedAt})[1:${codesPerWindow}]`,
      },
      setWhere: sql`${oldestCounted} <= ${new Date(now - codeWindowMs)}`,
    });
  if (!rowCount) throw new Refusal('too_many_codes');
}

/** A code that was never mailed doesn't count against the address, unless it was guessed at. */
export async function withdrawCode(queries: Queries, { email, hash }: HashedCode) {
  await queries
    .update(signInCodes)
    .set({ triesLeft: 0, issuedAt: sql`${issuedAt}[2:]` })
    .where(and(eq(signInCodes.email, email), eq(signInCodes.hash, hash), eq(triesLeft, codeTries)));
}

/** Judges and counts a try in one statement, so tries that arrive together all count. */
export async function tryCode(queries: Queries, { email, hash }: HashedCode, now: number) {
  const matches = sql<boolean>`${signInCodes.hash} = ${hash}`;
  const isFresh = sql`${issuedAt}[1] > ${new Date(now - codeLifeMs)}`;
  const [tried] = await queries
    .update(signInCodes)
    .set({ triesLeft: sql`case when ${matches} then 0 else ${triesLeft} - 1 end` })
    .where(and(eq(signInCodes.email, email), gt(triesLeft, 0), isFresh))
    .returning({ matches });
  return tried?.matches ?? false;
}

export async function sweepCodes(queries: Queries, now: number) {
  await queries.delete(signInCodes).where(sql`${new Date(now - codeWindowMs)} >= all(${issuedAt})`);
}
