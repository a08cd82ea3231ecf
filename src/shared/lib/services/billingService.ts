import type { Entitlement, PlanId } from '@/shared/domain/plus/entitlement';

export interface Plan {
  id: PlanId;
  /** As the store writes it, in the buyer's own currency. */
  price: string;
}

export type BillingFailure = 'cancelled' | 'network' | 'refused';

export class BillingError extends Error {
  constructor(readonly failure: BillingFailure) {
    super(`Billing failed: ${failure}`);
  }
}

/** An app store's billing. Each call may reject with a BillingError. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Opens the store's own page for changing or cancelling the subscription. */
  openManagement(): Promise<void>;
}
