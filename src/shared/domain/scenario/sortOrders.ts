export const SORT_ORDERS = ['newest', 'name', 'payment', 'totalCost'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];
