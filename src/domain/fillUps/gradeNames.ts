import type { Phrases } from '@/domain/text/phrases';
import type { Grade } from '@contract/rows';

/** Diesel comes first because pumps sell "Regular Diesel" and "Premium Diesel". */
export const GRADE_NAMES: Phrases<Grade> = [
  ['diesel', /diesel|ga[sz]o(le|il|leo|lio)\b|\b(dsl|derv|b7)\b/],
  ['other', /\b(other|lpg|gpl|glp|autogas|e85|\w*eth?anol)\b/],
  ['premium', /\bprem|\bpul\b|supreme|v.?power|ultimate|excellium|super ?plus|\b(sp ?)?(91|93|97|98)\b/],
  ['mid', /\bmid|\bmul\b|\bplus\b|\b89\b/],
  ['regular', /\breg|\brul\b|\bunl|sans plomb|\bsuper\b|\be10\b|\b(sp ?|ron ?)?(87|95)\b/],
];
