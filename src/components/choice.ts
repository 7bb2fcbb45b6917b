export interface Option<Value> {
  value: Value;
  label: string;
}

export function optionsOf<Value>(values: readonly Value[], labelOf: (value: Value) => string): Option<Value>[] {
  return values.map((value) => ({ value, label: labelOf(value) }));
}

export interface ChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
  /** Shown while the value is none of the options. */
  placeholder?: string;
}
