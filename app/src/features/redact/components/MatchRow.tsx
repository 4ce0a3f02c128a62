import type { SearchMatch } from "@sheaf/common/queries/textQueries";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Icon } from "../../../common/components/Icon";
import { Touchable } from "../../../common/components/Touchable";

interface MatchRowProps {
  match: SearchMatch;
  isMarked: boolean;
  onToggle(): void;
  onReveal(): void;
}

export function MatchRow({
  match: { snippet, pageIndex },
  isMarked,
  onToggle,
  onReveal,
}: MatchRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const page = pageIndex + 1;
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isMarked}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <Icon
          name={isMarked ? "checkbox-marked" : "checkbox-blank-outline"}
          color={isMarked ? "primary" : "textSecondary"}
        />
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          style={styles.snippet}
        >
          {snippet.before}
          <AppText
            variant="label"
            color={isMarked ? "surface" : "text"}
            style={isMarked && styles.marked}
          >
            {snippet.text}
          </AppText>
          {snippet.after}
        </AppText>
      </Touchable>
      <Touchable
        aria-label={t("privacy.redact.showOnPage", { page })}
        onPress={onReveal}
        style={styles.page}
      >
        <AppText variant="label" color="primary">
          {t("privacy.redact.shortPage", { page })}
        </AppText>
        <Icon name="chevron-right" size={18} color="primary" />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: "row", minHeight: CONTROL_HEIGHT },
  checkbox: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingLeft: 14,
    paddingVertical: 8,
  },
  snippet: { flex: 1 },
  marked: { backgroundColor: colors.text },
  page: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 10,
    paddingRight: 8,
  },
}));
