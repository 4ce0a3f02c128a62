import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../common/components/AppText";
import { BarSlider } from "./BarSlider";
import { FloatingBar } from "./FloatingBar";
import type { StyleControlsProps } from "./StyleControlsProps";

const OPACITY_RANGE = { min: 0.1, max: 1, step: 0.05 };

export function ImageControls({
  value,
  onChange,
}: StyleControlsProps<"image">): ReactElement {
  const { t, i18n } = useTranslation();
  const label = t("editor.image.opacity");
  return (
    <FloatingBar isWide>
      <AppText variant="bodyMedium" style={styles.label}>
        {label}
      </AppText>
      <BarSlider
        label={label}
        value={value.opacity}
        range={OPACITY_RANGE}
        onChange={(opacity, mergeKey) => onChange({ opacity }, mergeKey)}
      />
      <AppText variant="bodyStrong" align="right" style={styles.label}>
        {value.opacity.toLocaleString(i18n.language, { style: "percent" })}
      </AppText>
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 64, paddingHorizontal: 10 },
});
