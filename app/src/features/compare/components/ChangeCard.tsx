import { VERSIONS } from "@sheaf/common/compare/Comparison";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { CONTENT_COLUMN, RADII } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { IconButton } from "../../../common/components/IconButton";
import { playHaptic } from "../../../common/haptics";
import { VERSION_TONES, type ChangeSelection } from "./ChangeSelection";

/** Describes the current change, and steps to the others. */
export function ChangeCard({
  changes,
  changeIndex,
  onSelectChange,
}: ChangeSelection): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const change = changes[changeIndex];
  if (!change) return null;

  function renderStepButton(step: 1 | -1): ReactElement {
    return (
      <View style={styles.stepButton}>
        <IconButton
          icon={step > 0 ? "chevron-down" : "chevron-up"}
          color="primary"
          label={t(step > 0 ? "compare.nextChange" : "compare.previousChange")}
          isDisabled={!changes[changeIndex + step]}
          onPress={() => {
            playHaptic("tick");
            onSelectChange(changeIndex + step);
          }}
        />
      </View>
    );
  }

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <View
          accessible
          role="status"
          aria-live="polite"
          style={styles.description}
        >
          <AppText variant="caption" color="textSecondary">
            {t("compare.position", {
              index: changeIndex + 1,
              total: changes.length,
            })}
          </AppText>
          <AppText variant="section">
            {t(`compare.kinds.${change.kind}`)}
          </AppText>
          {VERSIONS.filter((version) => change[version].text).map((version) => (
            <AppText
              key={version}
              variant="caption"
              color={VERSION_TONES[version]}
              numberOfLines={change.kind === "textReplaced" ? 1 : 2}
            >
              {t(`compare.quotes.${version}`, { text: change[version].text })}
            </AppText>
          ))}
        </View>
        {renderStepButton(-1)}
        {renderStepButton(1)}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { borderTopWidth: 1, borderColor: colors.border },
  row: {
    ...CONTENT_COLUMN,
    minHeight: 98,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingVertical: 10,
  },
  description: { flex: 1 },
  stepButton: {
    borderRadius: RADII.badge,
    backgroundColor: colors.primaryContainer,
  },
}));
