import { Chip, ChipRow } from '../Chip';

interface SuggestionsProps {
  values: string[];
  chosen: string[];
  onPick: (value: string) => void;
  role?: 'radio' | 'checkbox';
}

/** One-tap values for the field above. */
export function Suggestions({ values, chosen, onPick, role }: SuggestionsProps) {
  if (values.length === 0) return null;
  return (
    <ChipRow>
      {values.map((value) => (
        <Chip key={value} role={role} label={value} isChosen={chosen.includes(value)} onPress={() => onPick(value)} />
      ))}
    </ChipRow>
  );
}
