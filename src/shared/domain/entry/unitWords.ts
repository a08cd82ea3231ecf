import currencyWords from './currencyWords.generated.json';
import { ANY_CURRENCY_SIGN } from './parseNumber';
import type { EntryContext, NumberKind } from './rules';

const DISTANCE = { mi: ['mi', 'mile', 'miles'], km: ['km', 'kms', 'kilometres', 'kilometers'] };
const LITRES = ['l', 'litre', 'litres', 'liter', 'liters'];
const GALLONS = ['gal', 'gallon', 'gallons'];

/** The words that may be pasted along with a number. Another unit's or currency's word may not. */
export function unitWords(kind: NumberKind, context: EntryContext): string[] {
  const local = (currencyWords as Record<string, string[]>)[context.currency] ?? [];
  const money = [ANY_CURRENCY_SIGN, context.currency.toLowerCase(), ...local];
  const volume = context.volumeUnit === 'l' ? LITRES : GALLONS;
  switch (kind) {
    case 'money':
      return [...money, 'mo', 'month'];
    case 'fuelPrice':
      return [...money, ...volume];
    case 'distancePrice':
      return [...money, ...DISTANCE[context.distanceUnit]];
    case 'percent':
      return ['%', 'apr', 'percent'];
    case 'moneyFactor':
      return ['mf'];
    case 'months':
      return ['mo', 'mos', 'month', 'months'];
    case 'years':
      return ['yr', 'yrs', 'year', 'years'];
    case 'distance':
    case 'wholeDistance':
      return DISTANCE[context.distanceUnit];
    case 'volume':
      return volume;
    case 'efficiency':
      return { mpgUs: ['mpg'], mpgUk: ['mpg'], kmPerL: ['km', 'l'], lPer100Km: ['l'] }[
        context.efficiencyUnit
      ];
  }
}
