import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import ColorPicker, { HueSlider, Panel1 } from "reanimated-color-picker";
import { MIN_TOUCH_SIZE, RADII } from "../../app/theme/tokens";
import { Button } from "./Button";
import { Sheet, type SheetControls } from "./Sheet";

interface ColorPickerSheetProps extends SheetControls {
  value: string;
  onChange(color: string): void;
}

export function ColorPickerSheet({
  value,
  onChange,
  ...controls
}: ColorPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t("common.customColor")}
      isScrollable={false}
      footer={<Button label={t("common.done")} onPress={controls.onClose} />}
      {...controls}
    >
      <ColorPicker
        value={value}
        boundedThumb
        thumbSize={36}
        sliderThickness={MIN_TOUCH_SIZE}
        onCompleteJS={({ hex }) => onChange(hex.slice(0, "#rrggbb".length))}
        style={styles.picker}
      >
        <Panel1
          accessibilityLabel={t("common.colorShade")}
          style={styles.panel}
        />
        <HueSlider
          accessibilityLabel={t("common.colorHue")}
          style={styles.hueSlider}
        />
      </ColorPicker>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 16, paddingBottom: 4 },
  panel: { height: 200, borderRadius: RADII.card },
  hueSlider: { borderRadius: MIN_TOUCH_SIZE / 2 },
});
