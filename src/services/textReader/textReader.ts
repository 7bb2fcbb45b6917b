import type { ScanFields } from '@/domain/receipts/readReceipt';

/** Reads a photo on the device. */
export interface TextReader {
  read(imageUri: string): Promise<ScanFields>;
}
