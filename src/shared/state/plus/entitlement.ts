import {
  agedCache,
  type Entitlement,
  entitlementCacheSchema,
  freshCache,
  grantsPlus,
  NO_ENTITLEMENT,
  type PlanId,
} from '@/shared/domain/plus/entitlement';
import {
  BillingError,
  type BillingFailure,
  type BillingService,
} from '@/shared/lib/services/billingService';

import { defineSingleRecord } from '../records/singleRecord';
import type { AppThunk, RootState } from '../store';

export const entitlementCache = defineSingleRecord(
  { name: 'entitlement', schema: entitlementCacheSchema },
  () => freshCache(NO_ENTITLEMENT, 0),
);

export const selectIsPlus = (state: RootState) => grantsPlus(entitlementCache.select(state));
export const selectEntitlement = (state: RootState) => entitlementCache.select(state).entitlement;

const remember = (entitlement: Entitlement) =>
  entitlementCache.update(freshCache({ ...entitlement }, Date.now()));

/** The cached answer holds from the first moment. The store's replaces it whenever it comes. */
export const checkEntitlement =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    const cache = entitlementCache.select(getState());
    if (cache.entitlement.active)
      void dispatch(entitlementCache.update(agedCache(cache, Date.now())));
    const answer = await services.billing?.getEntitlement().catch(() => undefined);
    // A slow answer must not undo a purchase made while it was on its way.
    if (answer && selectEntitlement(getState()) === cache.entitlement)
      await dispatch(remember(answer));
  };

export type BillingOutcome = 'subscribed' | 'notSubscribed' | 'unavailable' | BillingFailure;

const askStore =
  (ask: (billing: BillingService) => Promise<Entitlement>): AppThunk<Promise<BillingOutcome>> =>
  async (dispatch, _, { services: { billing } }) => {
    if (!billing) return 'unavailable';
    try {
      const entitlement = await ask(billing);
      await dispatch(remember(entitlement));
      return entitlement.active ? 'subscribed' : 'notSubscribed';
    } catch (error) {
      return error instanceof BillingError ? error.failure : 'network';
    }
  };

export const purchasePlan = (plan: PlanId) => askStore((billing) => billing.purchase(plan));
export const restorePurchases = () => askStore((billing) => billing.restore());
