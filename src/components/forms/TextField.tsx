import { type FieldValues, useController } from 'react-hook-form';
import { type Bound, Field } from './Field';
import { Input, type InputProps } from './Input';

type TextFieldProps<Values extends FieldValues, Output> = Bound<Values, Output> & InputProps & { hint?: string };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  onChangeText,
  ...input
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  function change(text: string) {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <Field label={input.label} hint={hint} error={fieldState.error}>
      <Input {...input} ref={ref} value={value} onChangeText={change} isInvalid={fieldState.invalid} />
    </Field>
  );
}
