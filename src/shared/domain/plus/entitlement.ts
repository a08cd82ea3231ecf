import { z } from 'zod/v3';

import { DAY_MS } from '../time';

export const PLAN_IDS = ['year', 'month', 'week'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

const entitlementSchema = z.object({
  active: z.boolean(),
  plan: z.enum(PLAN_IDS).nullable(),
  expiresAt: z.string().optional(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = { active: false, plan: null };

export const entitlementCacheSchema = z.object({
  entitlement: entitlementSchema,
  /** Time that has passed since the last successful check. It only ever grows. */
  ageMs: z.number().min(0),
  /** What the clock read when the age was last brought up to date. */
  seenAt: z.number(),
});

export type EntitlementCache = z.infer<typeof entitlementCacheSchema>;

const GRACE_MS = 7 * DAY_MS;
/** Clocks get corrected by small amounts; a longer step back hides how much time has passed. */
const CLOCK_SLACK_MS = DAY_MS / 24;

export const freshCache = (entitlement: Entitlement, now: number): EntitlementCache => ({
  entitlement,
  ageMs: 0,
  seenAt: now,
});

/** Counts a clock turned back as time that passed, so that doing so never extends the grace. */
export function agedCache(cache: EntitlementCache, now: number): EntitlementCache {
  const step = now - cache.seenAt;
  const passed = step < -CLOCK_SLACK_MS ? -step : Math.max(0, step);
  return { ...cache, ageMs: cache.ageMs + passed, seenAt: now };
}

export const grantsPlus = (cache: EntitlementCache): boolean =>
  cache.entitlement.active && cache.ageMs <= GRACE_MS;
