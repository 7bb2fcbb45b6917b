import { fold } from './search';

/** Meanings with the patterns that show them, in the order in which to try them. */
export type Phrases<Meaning> = readonly (readonly [Meaning, RegExp])[];

export function meaningOf<Meaning>(text: string, phrases: Phrases<Meaning>): Meaning | null {
  if (text === '') return null;
  const folded = fold(text);
  return phrases.find(([, pattern]) => pattern.test(folded))?.[0] ?? null;
}
