import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Icon, type IconName } from "../../../common/components/Icon";
import { Touchable } from "../../../common/components/Touchable";
import { copyText } from "../../../common/copyText";

const MAX_LARGE_TEXT_LENGTH = 15;
const MISSING_VALUE = "–";

interface HeadlineCardProps {
  icon: IconName;
  label: string;
  value: string | null;
  caption: string;
}

/** A utility's main answer, which a tap copies. */
export function HeadlineCard({
  icon,
  label,
  value,
  caption,
}: HeadlineCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const text = value ?? MISSING_VALUE;
  return (
    <Touchable
      accessibilityHint={t("common.copy")}
      disabled={value === null}
      onPress={() => copyText(text)}
    >
      <LinearGradient
        colors={[colors.brandStart, colors.brandEnd]}
        start={[0.3, 0]}
        end={[1, 1]}
        style={styles.card}
      >
        <View style={styles.watermark}>
          <Icon name={icon} size={128} color="onBrand" />
        </View>
        <View style={styles.labelRow}>
          <AppText variant="label" color="onBrand" style={styles.label}>
            {label}
          </AppText>
          {value !== null && (
            <Icon name="content-copy" size={19} color="onBrand" />
          )}
        </View>
        <AppText
          aria-live="polite"
          variant={text.length > MAX_LARGE_TEXT_LENGTH ? "title" : "tabTitle"}
          color="onBrand"
        >
          {text}
        </AppText>
        <AppText color="onBrand">{caption}</AppText>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 132,
    justifyContent: "space-between",
    gap: 4,
    padding: 18,
    overflow: "hidden",
    borderRadius: RADII.card,
  },
  watermark: { position: "absolute", right: 8, bottom: -34, opacity: 0.14 },
  labelRow: { flexDirection: "row", gap: 8 },
  label: { flex: 1 },
});
