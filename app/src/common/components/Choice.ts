import type { FieldStrings } from "../../locales/ToolStrings";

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

interface RadioButton extends Omit<Choice<unknown>, "value"> {
  key: string;
  isSelected: boolean;
  onPress(): void;
}

export function listRadioButtons<Value>({
  choices,
  value: selectedValue,
  onChange,
}: ChoiceGroupProps<Value>): RadioButton[] {
  return choices.map(({ value, ...choice }) => ({
    ...choice,
    key: String(value),
    isSelected: value === selectedValue,
    onPress: () => onChange(value),
  }));
}

/** A value without a string, such as a number, is its own label. */
export function createChoice<Value extends string | number>(
  value: Value,
  strings: FieldStrings | undefined,
): Choice<Value> {
  return {
    value,
    label: strings?.choices?.[String(value)] ?? String(value),
    description: strings?.descriptions?.[String(value)],
  };
}
