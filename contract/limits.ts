export const LIMITS = {
  vehicleName: 40,
  shortText: 200,
  notes: 2000,
  tags: 20,
  tag: 60,
  minQuantity: 0.1,
  maxQuantity: 500,
  odometer: 9_999_999,
  /** In minor units. Sums of many such amounts are still exact integers. */
  money: 1_000_000_000_000,
  firstYear: 1886,
  lastYear: 2100,
} as const;
