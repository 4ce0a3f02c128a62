import { KILOBYTE, MEGABYTE } from "@sheaf/common/limits";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { FieldMessageProps } from "./FieldMessage";
import { NumberField } from "./NumberField";
import { SegmentedControl } from "./SegmentedControl";

const UNIT_CHOICES = [
  { value: KILOBYTE, label: "KB" },
  { value: MEGABYTE, label: "MB" },
];

interface ByteSizeFieldProps extends FieldMessageProps {
  label: string;
  /** In bytes. */
  value: number;
  onChange(value: number): void;
}

export function ByteSizeField({
  value,
  onChange,
  ...fieldProps
}: ByteSizeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [unitBytes, setUnitBytes] = useState(
    value >= MEGABYTE ? MEGABYTE : KILOBYTE,
  );
  const amount = value / unitBytes;

  function changeUnit(nextUnitBytes: number): void {
    setUnitBytes(nextUnitBytes);
    onChange(Math.round(amount * nextUnitBytes));
  }

  const unitControl = (
    <View style={styles.units}>
      <SegmentedControl
        label={t("common.unit")}
        choices={UNIT_CHOICES}
        value={unitBytes}
        onChange={changeUnit}
      />
    </View>
  );
  return (
    <NumberField
      value={amount}
      onChange={(nextAmount) => onChange(Math.round(nextAmount * unitBytes))}
      trailing={unitControl}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ units: { width: 112 } });
