import { hasPosition, type Position } from '@/domain/geo/position';
import type { FillUp } from '@/domain/log/entities';
import type { Logbook } from '@/domain/log/logbook';
import { entriesIn, type Period } from './period';

export type PlacedFillUp = FillUp & Position;

/** Newest first within each vehicle. */
export function placedFillUpsIn(logbooks: Logbook[], period: Period): PlacedFillUp[] {
  return logbooks
    .flatMap((logbook) => entriesIn(logbook, period).reverse())
    .map(({ fillUp }) => fillUp)
    .filter(hasPosition);
}
