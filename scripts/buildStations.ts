import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { z } from 'zod';
import { headerKey } from '@/domain/csv/fields';
import { decode } from '@/domain/csv/lines';
import { packStations, type Station } from '@/domain/stations/stations';
import { LIMITS } from '@contract/limits';

const OUTPUT = path.join(__dirname, '../assets/stations/bundled.stations');

const degrees = (limit: number) => z.string().trim().min(1).transform(Number).pipe(z.number().min(-limit).max(limit));
const stationSchema = z.object({
  name: z.string().transform((name) => name.trim().slice(0, LIMITS.shortText)),
  lat: degrees(90),
  lng: degrees(180),
});

function readStations(file: string): Station[] {
  const { data } = Papa.parse(decode(readFileSync(file)), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: headerKey,
  });
  return data.map((row, index) => {
    const station = stationSchema.safeParse(row).data;
    if (!station) throw new Error(`Row ${index + 1} of ${file} is not a name, a lat and a lng: ${JSON.stringify(row)}`);
    return station;
  });
}

const files = process.argv.slice(2);
if (files.length === 0) throw new Error('Usage: npm run stations -- FILE...');

const dataset = packStations(files.flatMap(readStations));
writeFileSync(OUTPUT, JSON.stringify(dataset));
console.log(`Wrote ${dataset.count} stations to ${path.relative('.', OUTPUT)}`);
