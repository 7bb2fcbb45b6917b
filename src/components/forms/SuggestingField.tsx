import { type FieldValues, useController } from 'react-hook-form';
import type { Bound } from './Field';
import { Suggestions } from './Suggestions';
import { TextField } from './TextField';

/** A name to type, or to take from the chips under it. */
export function SuggestingField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  suggestions,
}: Bound<Values, Output> & { label: string; suggestions: string[] }) {
  const { field } = useController({ control, name });
  return (
    <>
      <TextField control={control} name={name} label={label} autoCapitalize="words" />
      <Suggestions values={suggestions} chosen={[field.value]} onPick={field.onChange} />
    </>
  );
}
