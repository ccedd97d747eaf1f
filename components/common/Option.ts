/** One choice of a picker or segmented control. */
export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface OptionControlProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
