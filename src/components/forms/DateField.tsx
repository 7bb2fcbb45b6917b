import { type FieldValues, useController } from 'react-hook-form';
import { DateInput, type DateInputProps } from './DateInput';
import { type Bound, Field } from './Field';

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: Bound<Values, Output> & Omit<DateInputProps, 'value' | 'onChange'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={input.label} error={fieldState.error}>
      <DateInput {...input} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
