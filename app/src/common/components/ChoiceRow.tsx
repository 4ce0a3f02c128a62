import { useState, type ReactElement } from "react";
import type { IconName } from "../../../common/components/Icon";
import { ListRow } from "../../../common/components/ListRow";
import { RadioList } from "../../../common/components/RadioList";
import { Sheet } from "../../../common/components/Sheet";
import type { FieldStrings } from "../../../locales/ToolStrings";

interface ChoiceSettingProps<Value> {
  icon: IconName;
  strings: FieldStrings;
  values: readonly Value[];
  value: Value;
  onChange(value: Value): void;
}

/** A settings row that opens its choices in a sheet. */
export function ChoiceSetting<Value extends string>({
  icon,
  strings,
  values,
  value,
  onChange,
}: ChoiceSettingProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const choices = values.map((choice) => ({
    value: choice,
    label: strings.choices?.[choice] ?? choice,
    description: strings.descriptions?.[choice],
  }));

  function selectValue(selected: Value): void {
    setIsOpen(false);
    onChange(selected);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={strings.label}
        value={strings.choices?.[value]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={strings.label}
        subtitle={strings.hint}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <RadioList
          label={strings.label}
          choices={choices}
          value={value}
          onChange={selectValue}
        />
      </Sheet>
    </>
  );
}
