import { clamp } from "@sheaf/common/math/clamp";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStylesHook } from "../../app/theme/theme";
import { FONT_FAMILIES, RADII } from "../../app/theme/tokens";
import { useFormatters } from "../formatting/useFormatters";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { StatusPill } from "./StatusPill";

/** Rounding must not claim that nothing, or everything, was saved. */
const SAVING_RANGE = { min: 0.01, max: 0.99 };

interface SizeChangeCardProps {
  inputBytes: number;
  /** Less than `inputBytes`. */
  outputBytes: number;
}

/** Shows "2.4 MB → 0.9 MB" and the percentage saved. */
export function SizeChangeCard({
  inputBytes,
  outputBytes,
}: SizeChangeCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatSize, formatPercent } = useFormatters();
  const ratio = outputBytes / inputBytes;
  const percent = formatPercent(
    clamp(1 - ratio, SAVING_RANGE.min, SAVING_RANGE.max),
  );
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="title" style={styles.sizes}>
          <AppText variant="title" color="textSecondary" style={styles.before}>
            {t("privacy.sizeChange.before", { size: formatSize(inputBytes) })}
          </AppText>
          {formatSize(outputBytes)}
        </AppText>
        <StatusPill
          tone="success"
          label={t("privacy.sizeChange.saving", { percent })}
        />
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${100 * ratio}%` }]} />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: 12, padding: 14 },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  sizes: { flex: 1, fontSize: 20 },
  before: { fontFamily: FONT_FAMILIES.regular, fontSize: 20 },
  track: {
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
  bar: {
    height: 6,
    minWidth: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
