import type { FieldRule } from '../entry/rules';
import { type Decimal, roundMoney } from '../money';

export const FUEL_PRICE: FieldRule = { kind: 'fuelPrice', min: 0, max: 1_000_000 };

// Converting miles and gallons to metric floats disturbs the 16th digit, which is enough to turn an
// exact half cent into slightly less.
const TRUSTED_DIGITS = 14;

/** Rounds an amount that was worked out from converted distances, volumes or prices. */
export const roundFuelMoney = (amount: Decimal, currency: string): number =>
  roundMoney(amount.toSignificantDigits(TRUSTED_DIGITS), currency);
