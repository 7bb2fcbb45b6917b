const MEGABYTE = 1024 * 1024;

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
  csvBytes: 20 * MEGABYTE,
  csvRows: 100_000,
  csvVehicles: 200,
  backupBytes: 100 * MEGABYTE,
  pushRows: 200,
  pushBytes: MEGABYTE,
  pullRows: 500,
  pullVehicles: 20,
  cloudBackupBytes: 20 * MEGABYTE,
  cloudBackups: 5,
  displayName: 40,
  codeDigits: 8,
  codeAttempts: 5,
  firstYear: 1886,
  lastYear: 2100,
} as const;
