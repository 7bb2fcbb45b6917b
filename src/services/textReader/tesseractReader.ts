import type { WorkerOptions } from 'tesseract.js';
import { readReceipt } from '@/domain/receipts/readReceipt';
import type { TextLine } from '@/domain/receipts/rows';
import type { TextReader } from './textReader';

/** Loads tesseract.js at its first use, with its engine and its language from the given paths. */
export function tesseractReader(paths: Partial<WorkerOptions>): TextReader {
  async function recognise(imageUri: string, errorHandler: (error: unknown) => void): Promise<TextLine[]> {
    const { createWorker, OEM } = await import('tesseract.js');
    const worker = await createWorker('eng', OEM.LSTM_ONLY, { ...paths, cacheMethod: 'none', errorHandler });
    const { data } = await worker
      .recognize(imageUri, { rotateAuto: true }, { blocks: true })
      .finally(() => void worker.terminate());
    const lines = (data.blocks ?? []).flatMap(({ paragraphs }) => paragraphs).flatMap((paragraph) => paragraph.lines);
    return lines.map(({ text, bbox }) => ({ text, box: [bbox.x0, bbox.y0, bbox.x1, bbox.y1] }));
  }

  return {
    // A file that fails to load is reported only to the handler, and would otherwise leave the read waiting for ever.
    read: (imageUri) =>
      new Promise<TextLine[]>((resolve, reject) => void recognise(imageUri, reject).then(resolve, reject)).then(
        readReceipt,
      ),
  };
}
