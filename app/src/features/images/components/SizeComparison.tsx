import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useAppTheme } from "../../../app/theme/theme";
import { AppText } from "../../../common/components/AppText";
import { StatusPill } from "../../../common/components/StatusPill";
import { useFormatters } from "../../../common/formatting/useFormatters";

interface SizeComparisonProps {
  inputBytes: number;
  /** Undefined until it is first known. */
  outputBytes: number | undefined;
  isStale: boolean;
}

/** The estimated size of the output, beside the size of the input. */
export function SizeComparison({
  inputBytes,
  outputBytes,
  isStale,
}: SizeComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatSize, formatPercent } = useFormatters();
  const size = formatSize(outputBytes ?? 0);
  const savedBytes = inputBytes - (outputBytes ?? inputBytes);
  // Rounded down, so that it never shows 100%.
  const savedPercent = Math.floor((100 * savedBytes) / inputBytes);
  return (
    <View role="status" aria-busy={isStale} style={styles.row}>
      <AppText variant="section" style={styles.sizes}>
        <AppText color="textSecondary">
          {outputBytes === undefined
            ? formatSize(inputBytes)
            : t("privacy.sizeChange.before", { size: formatSize(inputBytes) })}
        </AppText>
        {outputBytes !== undefined && t("images.compress.estimate", { size })}
      </AppText>
      {isStale && <ActivityIndicator aria-hidden color={colors.primary} />}
      {!isStale && savedPercent > 0 && (
        <StatusPill
          tone="success"
          label={t("privacy.sizeChange.saving", {
            percent: formatPercent(savedPercent / 100),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 30, flexDirection: "row", alignItems: "center", gap: 8 },
  sizes: { flex: 1 },
});
