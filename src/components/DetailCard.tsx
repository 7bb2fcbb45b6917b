import { Card } from './Card';
import { Figure } from './Figure';

export type Detail = [label: string, value: string | null];

/** Labelled values to read, leaving out those that are empty. */
export function DetailCard({ details }: { details: Detail[] }) {
  if (details.every(([, value]) => !value)) return null;
  return (
    <Card>{details.map(([label, value]) => (value ? <Figure key={label} label={label} value={value} /> : null))}</Card>
  );
}
