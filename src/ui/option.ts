export type OptionValue = string | number;

export interface Option<Value extends OptionValue> {
  readonly value: Value;
  readonly label: string;
  readonly description?: string;
  readonly dotColor?: string;
}
