import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../common/components/AppText";
import { IconButton } from "../../../common/components/IconButton";

const FONT_SIZES = [
  4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 16, 18, 20, 24, 28, 32, 40, 48, 60, 72,
  96, 144, 200, 288,
];

interface FontSizeStepperProps {
  value: number;
  onChange(fontSize: number): void;
}

export function FontSizeStepper({
  value,
  onChange,
}: FontSizeStepperProps): ReactElement {
  const { t } = useTranslation();
  const shownSize = Math.round(value);
  const smaller = FONT_SIZES.filter((size) => size < shownSize).at(-1);
  const larger = FONT_SIZES.find((size) => size > shownSize);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        size={20}
        label={t("editor.text.smaller")}
        isDisabled={!smaller}
        onPress={() => onChange(smaller ?? value)}
      />
      <AppText variant="bodyStrong" align="center" style={styles.size}>
        {shownSize}
      </AppText>
      <IconButton
        icon="plus"
        size={20}
        label={t("editor.text.larger")}
        isDisabled={!larger}
        onPress={() => onChange(larger ?? value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  size: { minWidth: 20, marginHorizontal: -4, fontVariant: ["tabular-nums"] },
});
