export type Box = [left: number, top: number, right: number, bottom: number];

export interface TextLine {
  text: string;
  box?: Box;
}

/** Two pieces are on one row if their middles are no further apart than this share of their height. */
const LEVEL_ENOUGH = 0.6;

/** How far off level a piece is from the one before it. Infinity if it does not come after that one at all. */
function unevenness([, top, right, bottom]: Box, [nextLeft, nextTop, , nextBottom]: Box): number {
  const height = Math.max(bottom - top, nextBottom - nextTop);
  return nextLeft < right - height ? Infinity : Math.abs(nextTop + nextBottom - top - bottom) / 2 / height;
}

/** Readers give a label and its figure as separate lines, in any order. This puts the printed rows back together. */
export function rowsOf(lines: TextLine[]): string[] {
  const pieces = lines.flatMap(({ text, box }) => (box ? { text, box } : []));
  if (pieces.length < lines.length) return lines.map(({ text }) => text.trim());

  const rows: { text: string; middle: number; end: Box }[] = [];
  for (const { text, box } of pieces.sort((a, b) => a.box[0] - b.box[0])) {
    const [row] = rows
      .filter(({ end }) => unevenness(end, box) < LEVEL_ENOUGH)
      .sort((a, b) => unevenness(a.end, box) - unevenness(b.end, box));
    if (row) Object.assign(row, { text: `${row.text} ${text.trim()}`, end: box });
    else rows.push({ text: text.trim(), middle: (box[1] + box[3]) / 2, end: box });
  }
  return rows.sort((a, b) => a.middle - b.middle).map(({ text }) => text);
}
