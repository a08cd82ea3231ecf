import names from './names.generated.json';

export const REGION_NAMES: Record<string, string> = names.regions;
export const CURRENCY_NAMES: Record<string, string> = names.currencies;
