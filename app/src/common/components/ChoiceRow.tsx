import { useState, type ReactElement } from "react";
import { createChoice } from "./Choice";
import { ChoiceSheet } from "./ChoiceSheet";
import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";
import type { FieldStrings } from "../../locales/ToolStrings";

interface ChoiceRowProps<Value> {
  icon: IconName;
  strings: FieldStrings;
  values: readonly Value[];
  value: Value;
  onChange(value: Value): void;
}

/** A row that shows the current value and opens the choices in a sheet. */
export function ChoiceRow<Value extends string>({
  icon,
  strings,
  values,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const choices = values.map((choice) => createChoice(choice, strings));

  return (
    <>
      <ListRow
        icon={icon}
        title={strings.label}
        value={strings.choices?.[value]}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        label={strings.label}
        hint={strings.hint}
        choices={choices}
        value={value}
        onChange={onChange}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
