import AsyncStorage from '@react-native-async-storage/async-storage';

import { currencyDecimals } from '@/shared/domain/money';
import { type Entitlement, NO_ENTITLEMENT, PLAN_IDS } from '@/shared/domain/plus/entitlement';
import { DAY_MS } from '@/shared/domain/time';
import { deviceSettings } from '@/shared/lib/device/deviceSettings';
import { BillingError, type BillingService } from '@/shared/lib/services/billingService';

import { confirmCancellation } from './confirmCancellation';

export const BILLING_MODES = [
  'working',
  'cancelled',
  'network',
  'refused',
  'slow',
  'lapsed',
] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

const KEY = 'tallylane-dev.entitlement';
const PLANS = {
  year: { cents: 1999, days: 365 },
  month: { cents: 399, days: 30 },
  week: { cents: 149, days: 7 },
};
const PURCHASE_MS = 400;
const SLOW_MS = 10_000;

const wait = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** An app store with three plans, whose one purchase is kept on the device. */
export function createLocalBilling(
  readSwitches: () => Promise<{ billing: BillingMode }>,
): BillingService {
  async function connect(): Promise<BillingMode> {
    const { billing: mode } = await readSwitches();
    if (mode === 'slow') await wait(SLOW_MS);
    if (mode === 'network') throw new BillingError('network');
    if (mode === 'lapsed') await AsyncStorage.removeItem(KEY);
    return mode;
  }

  async function getEntitlement(): Promise<Entitlement> {
    await connect();
    const bought: Required<Entitlement> | null = JSON.parse(
      (await AsyncStorage.getItem(KEY)) ?? 'null',
    );
    return bought && Date.parse(bought.expiresAt) > Date.now() ? bought : NO_ENTITLEMENT;
  }

  return {
    getEntitlement,
    restore: getEntitlement,

    async getPlans() {
      await connect();
      const { locale, currency } = deviceSettings();
      const { format } = new Intl.NumberFormat(locale, { style: 'currency', currency });
      return PLAN_IDS.map((id) => ({
        id,
        price: format(PLANS[id].cents / 10 ** currencyDecimals(currency)),
      }));
    },

    async purchase(plan) {
      await wait(PURCHASE_MS);
      const mode = await connect();
      if (mode === 'cancelled' || mode === 'refused') throw new BillingError(mode);
      const expiresAt = new Date(Date.now() + PLANS[plan].days * DAY_MS).toISOString();
      const entitlement = { active: true, plan, expiresAt };
      await AsyncStorage.setItem(KEY, JSON.stringify(entitlement));
      return entitlement;
    },

    async openManagement() {
      if (await confirmCancellation()) await AsyncStorage.removeItem(KEY);
    },
  };
}
