import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { decode } from '@/domain/csv/lines';
import { readReceipt, type ScanFields } from '@/domain/receipts/readReceipt';
import { t } from '@/i18n';
import { tesseractReader } from '@/services/textReader/tesseractReader';
import { typedPath } from './commandLine';

const boxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
const linesSchema = z.object({ lines: z.array(z.object({ text: z.string(), box: boxSchema.optional() })) });

async function scan(file: string): Promise<ScanFields> {
  if (/\.json$/i.test(file)) return readReceipt(linesSchema.parse(JSON.parse(decode(readFileSync(file)))).lines);
  return tesseractReader({ langPath: path.join(__dirname, '../public/ocr') }).read(file);
}

void scan(typedPath(process.argv[2] ?? '')).then(({ date, quantity, pricePerUnit, totalCost, grade, station }) => {
  console.log(
    JSON.stringify({
      date,
      quantity,
      pricePerUnit,
      totalCost,
      grade: grade && { ...grade, value: t(`fillUps.grades.${grade.value}`) },
      station,
    }),
  );
});
