import { currencyDecimals } from '../money';

/** Whole cents (or yen) add up exactly as plain numbers, far faster than decimals in a long loop. */
export function centsOf(currency: string) {
  const scale = 10 ** currencyDecimals(currency);
  return {
    toCents: (amount: number) => Math.round(amount * scale),
    fromCents: (cents: number) => cents / scale,
  };
}
