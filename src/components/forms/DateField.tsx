import { type FieldValues, useController } from 'react-hook-form';
import { DateInput, type DateInputProps } from './DateInput';
import { type Bound, Field } from './Field';

interface DateFieldProps extends Omit<DateInputProps, 'value' | 'onChange'> {
  onChange?: () => void;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  onChange,
  ...input
}: Bound<Values, Output> & DateFieldProps) {
  const { field, fieldState } = useController({ control, name });

  function change(value: string) {
    field.onChange(value);
    onChange?.();
  }

  return (
    <Field label={input.label} error={fieldState.error}>
      <DateInput {...input} value={field.value} onChange={change} />
    </Field>
  );
}
