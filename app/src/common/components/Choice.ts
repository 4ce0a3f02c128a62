export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  isDisabled?: boolean;
}

/** The props of every control that selects one value. */
export interface ChoiceGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}
