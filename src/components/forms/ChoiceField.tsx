import { type FieldValues, useController } from 'react-hook-form';
import { ChipChoice } from '../Chip';
import type { Option } from '../choice';
import { type Bound, Field } from './Field';
import { PickerInput } from './PickerInput';

/** More options than this go in a sheet rather than in chips. */
const MOST_CHIPS = 6;

interface ChoiceFieldProps {
  label: string;
  options: Option<string>[];
  hint?: string;
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  hint,
}: Bound<Values, Output> & ChoiceFieldProps) {
  const { field } = useController({ control, name });
  const Choice = options.length > MOST_CHIPS ? PickerInput : ChipChoice;
  return (
    <Field label={label} hint={hint}>
      <Choice<string> label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
