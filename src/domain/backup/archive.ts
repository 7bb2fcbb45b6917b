import { z } from 'zod';
import type { Log } from '@/domain/log/entities';
import { groupedBy } from '@/domain/log/groups';
import { Refusal } from '@/domain/log/refusal';
import { type Settings, settingsSchema } from '@/domain/settings/settings';
import { rowSchema, type StampedRow } from '@contract/rows';

const ARCHIVE_FORMAT = { format: 'brimlog-backup', version: 1 } as const;

const labelSchema = z.object({ format: z.literal(ARCHIVE_FORMAT.format), version: z.int() });

export function rowKey({ vehicleId, id }: Log): string {
  return `${vehicleId}/${id}`;
}

function isWhole(rows: StampedRow[]): boolean {
  const vehicleIds = new Set(rows.filter(({ kind }) => kind === 'vehicle').map(({ id }) => id));
  return (
    rows.every((row) => !row.deleted && vehicleIds.has(row.vehicleId)) && new Set(rows.map(rowKey)).size === rows.length
  );
}

const archiveSchema = z.object({
  createdAt: z.iso.datetime({ offset: true }),
  settings: settingsSchema,
  rows: z.array(rowSchema).refine(isWhole),
});

/** Owned vehicles, their logs and the settings. Never an entitlement, a token or the state of sync. */
export type Archive = z.infer<typeof archiveSchema>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    if (!text.slice(0, 100).includes(ARCHIVE_FORMAT.format)) throw new Refusal('backupForeign');
    throw new Refusal(text.trimEnd().endsWith(']}') ? 'backupDamaged' : 'backupTruncated');
  }
}

/** Checks all of a backup, and refuses with the reason if any of it is wrong. */
export function readArchive(text: string): Archive {
  const json = parseJson(text);
  const label = labelSchema.safeParse(json).data;
  if (!label) throw new Refusal('backupForeign');
  if (label.version > ARCHIVE_FORMAT.version) throw new Refusal('backupNewer');

  const archive = archiveSchema.safeParse(json).data;
  if (!archive) throw new Refusal('backupDamaged');
  return archive;
}

/** Takes the rows as JSON text, since they come from SQLite that way and there may be a great many. */
export function archiveText(settings: Settings, rowsJson: string): string {
  const head = JSON.stringify({ ...ARCHIVE_FORMAT, createdAt: new Date().toISOString(), settings });
  return `${head.slice(0, -1)},"rows":${rowsJson}}`;
}

export function archiveContents({ rows }: Archive) {
  return [...groupedBy(rows, (row) => row.vehicleId)].map(([id, ofVehicle]) => ({
    id,
    name: ofVehicle.find((row) => row.kind === 'vehicle')?.data?.name ?? '',
    fillUps: ofVehicle.filter(({ kind }) => kind === 'fillUp').length,
    records: ofVehicle.filter(({ kind }) => kind === 'record').length,
  }));
}
