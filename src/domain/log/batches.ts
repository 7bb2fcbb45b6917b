/** Told how much of some work is done, from 0 to 1. The work waits for it, which lets a screen draw. */
export type OnProgress = (fraction: number) => unknown;

const BATCH_SIZE = 2000;

export async function inBatches<Item>(
  items: Item[],
  work: (batch: Item[]) => unknown,
  onProgress?: OnProgress,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) await onProgress?.(start / items.length);
    await work(items.slice(start, start + BATCH_SIZE));
  }
}
