import type { SensitivePattern } from "@sheaf/common/tools/privacy/redactTool";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { IconName } from "../../../common/components/Icon";
import { IconButton } from "../../../common/components/IconButton";
import { ListRow } from "../../../common/components/ListRow";
import { joinCaption } from "../../../common/formatting/useFormatters";
import type { Search } from "../hooks/useSearches";

export const PATTERN_ICONS: Record<SensitivePattern, IconName> = {
  email: "at",
  phone: "phone-outline",
  card: "credit-card-outline",
};

interface SearchHeadingProps {
  search: Search;
  unsearchedPageCount: number;
  hasFailed: boolean;
  onRemove(): void;
}

export function SearchHeading({
  search: { target, matches, isDone },
  unsearchedPageCount,
  hasFailed,
  onRemove,
}: SearchHeadingProps): ReactElement {
  const { t } = useTranslation();
  const title =
    "term" in target
      ? t("privacy.redact.term", target)
      : t(`privacy.redact.patterns.${target.pattern}`);
  // "No matches" would be a false assurance while some pages have not been searched.
  const outcome = joinCaption(
    matches.length > 0 &&
      t("privacy.redact.matchCount", { count: matches.length }),
    !isDone &&
      t(hasFailed ? "viewer.search.failed" : "privacy.redact.searching"),
    unsearchedPageCount > 0 &&
      t("privacy.redact.unsearchedCount", { count: unsearchedPageCount }),
  );
  return (
    <ListRow
      icon={"term" in target ? "magnify" : PATTERN_ICONS[target.pattern]}
      iconColor="textSecondary"
      title={title}
      description={outcome || t("privacy.redact.noMatches")}
      style={styles.row}
      trailing={
        <IconButton
          icon="close"
          size={20}
          color="textSecondary"
          label={t("privacy.redact.removeSearch", { title })}
          onPress={onRemove}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 4, paddingVertical: 6 },
});
