import type { InputFile } from "@sheaf/common/model/files";
import type { OptionValues } from "@sheaf/common/model/job";
import type {
  ChoiceControl,
  OptionField,
  SliderControl,
} from "@sheaf/common/tools/OptionField";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { ByteSizeField } from "../../../common/components/ByteSizeField";
import { ChipGroup } from "../../../common/components/ChipGroup";
import { createChoice } from "../../../common/components/Choice";
import { ColorRow } from "../../../common/components/ColorRow";
import {
  FieldMessage,
  type FieldMessageProps,
} from "../../../common/components/FieldMessage";
import { NumberField } from "../../../common/components/NumberField";
import { PasswordField } from "../../../common/components/PasswordField";
import { RadioList } from "../../../common/components/RadioList";
import { Section } from "../../../common/components/Section";
import { SegmentedControl } from "../../../common/components/SegmentedControl";
import { SliderRow } from "../../../common/components/SliderRow";
import { TextField } from "../../../common/components/TextField";
import { SwitchRow } from "../../../common/components/ToggleRows";
import type { FieldStrings } from "../../../locales/ToolStrings";

const CHOICE_GROUPS = {
  radio: RadioList,
  chips: ChipGroup,
  segments: SegmentedControl,
};
// Both keypads have digits, a comma and a hyphen.
export const PAGE_RANGES_KEYBOARD =
  Platform.OS === "ios" ? "numbers-and-punctuation" : "phone-pad";

interface ControlProps<Field> {
  field: Field;
  strings: FieldStrings;
  message: FieldMessageProps;
  inputs: readonly InputFile[];
  value: unknown;
  onChange(value: unknown): void;
}

function ChoiceOption({
  field,
  strings,
  message,
  inputs,
  value,
  onChange,
}: ControlProps<ChoiceControl>): ReactElement {
  const Group = CHOICE_GROUPS[field.kind];
  const choices = field.values.map((choice) => ({
    ...createChoice(choice, strings),
    isDisabled: field.isValueDisabled?.(choice, inputs),
  }));
  return (
    <Section title={strings.label} isMinor={field.kind !== "radio"}>
      <Group
        label={strings.label}
        choices={choices}
        value={value}
        onChange={onChange}
      />
      <FieldMessage {...message} />
    </Section>
  );
}

function SliderOption({
  field: { min, max, step, unit },
  strings,
  value,
  onChange,
}: ControlProps<SliderControl>): ReactElement {
  const { t } = useTranslation();
  const amount = Number(value);
  const valueText = t(`common.units.${unit}`, {
    value: unit === "fraction" ? Math.round(amount * 100) : amount,
  });
  return (
    <SliderRow
      label={strings.label}
      min={min}
      max={max}
      step={step}
      value={amount}
      valueText={valueText}
      onChange={onChange}
    />
  );
}

export function OptionControl(
  props: ControlProps<OptionField<OptionValues>>,
): ReactElement {
  const {
    field,
    strings: { label, hint, placeholder },
    message,
    value,
    onChange,
  } = props;
  const textProps = {
    label,
    placeholder,
    ...message,
    value: String(value ?? ""),
    onChangeText: onChange,
  };
  const numberProps = { label, ...message, value: Number(value), onChange };

  switch (field.kind) {
    case "radio":
    case "chips":
    case "segments":
      return <ChoiceOption {...props} field={field} />;
    case "slider":
      return <SliderOption {...props} field={field} />;
    case "color":
      return (
        <ColorRow
          label={label}
          presets={field.presets}
          value={String(value)}
          onChange={onChange}
        />
      );
    case "switch":
      return (
        <SwitchRow
          title={label}
          description={hint}
          value={value === true}
          onChange={onChange}
        />
      );
    case "text":
      return <TextField {...textProps} />;
    case "password":
      return <PasswordField {...textProps} />;
    case "pageRanges":
      return (
        <TextField
          {...textProps}
          autoCorrect={false}
          keyboardType={PAGE_RANGES_KEYBOARD}
        />
      );
    case "integer":
    case "decimal":
      return (
        <NumberField {...numberProps} isInteger={field.kind === "integer"} />
      );
    case "byteSize":
      return <ByteSizeField {...numberProps} />;
  }
}
