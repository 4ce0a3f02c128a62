import type { SearchMatch } from "@sheaf/common/queries/textQueries";
import { getMatchKey } from "@sheaf/common/tools/privacy/redactTool";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";
import { CONTENT_COLUMN, SCREEN_MARGIN } from "../../../app/theme/tokens";
import { Button } from "../../../common/components/Button";
import { CardSegment } from "../../../common/components/Card";
import { Chip } from "../../../common/components/Chip";
import { ErrorNotice } from "../../../common/components/ErrorNotice";
import { SearchField } from "../../../common/components/SearchField";
import { StateView } from "../../../common/components/StateView";
import {
  joinCaption,
  useFormatters,
} from "../../../common/formatting/useFormatters";
import {
  getUnsearchedPageIndexes,
  type TextMarks,
} from "../hooks/useTextMarks";
import { MatchRow } from "./MatchRow";
import { ScanNotice } from "./ScanNotice";
import { PATTERN_ICONS, SearchHeading } from "./SearchHeading";

interface FindPaneProps {
  textMarks: TextMarks;
  onReveal(match: SearchMatch): void;
}

function Guidance({ textMarks }: { textMarks: TextMarks }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { suggestions, error, retry } = textMarks;
  return (
    <View style={styles.guidance}>
      {suggestions.length > 0 && (
        <View style={styles.chips}>
          {suggestions.map(({ pattern, matchCount }) => (
            <Chip
              key={pattern}
              icon={PATTERN_ICONS[pattern]}
              label={joinCaption(
                t(`privacy.redact.patterns.${pattern}`),
                formatNumber(matchCount),
              )}
              onPress={() => textMarks.addPattern(pattern)}
            />
          ))}
        </View>
      )}
      {error && <ErrorNotice error={error} onRetry={retry} />}
      <ScanNotice {...textMarks} />
    </View>
  );
}

/** The search field, the suggestions, and every match for the user to review. */
export function FindPane({ textMarks, onReveal }: FindPaneProps): ReactElement {
  const { t } = useTranslation();
  const sections = textMarks.activeSearches.map((search) => ({
    key: search.key,
    search,
    data: search.matches,
  }));
  return (
    <>
      <View style={styles.searchBar}>
        <View style={styles.field}>
          <SearchField
            label={t("privacy.redact.searchField")}
            value={textMarks.typedText}
            onChangeText={textMarks.setTypedText}
            onSubmitEditing={textMarks.addTypedTerm}
          />
        </View>
        {textMarks.typedText.trim() !== "" && (
          <Button
            isCompact
            variant="tonal"
            label={t("privacy.redact.addTerm")}
            onPress={textMarks.addTypedTerm}
          />
        )}
      </View>
      <SectionList
        sections={sections}
        keyExtractor={(_match, index) => String(index)}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={<Guidance textMarks={textMarks} />}
        ListEmptyComponent={
          <StateView
            icon="marker"
            title={t("privacy.redact.emptyTitle")}
            message={t("privacy.redact.emptyMessage")}
          />
        }
        renderSectionHeader={({ section: { search } }) => (
          <View style={styles.heading}>
            <CardSegment isFirst isLast={search.matches.length === 0}>
              <SearchHeading
                search={search}
                unsearchedPageCount={getUnsearchedPageIndexes(textMarks).length}
                hasFailed={textMarks.error !== undefined}
                onRemove={() => textMarks.removeTarget(search.target)}
              />
            </CardSegment>
          </View>
        )}
        renderItem={({ item: match, index, section }) => (
          <CardSegment
            isFirst={false}
            isLast={index === section.data.length - 1}
          >
            <MatchRow
              match={match}
              isMarked={!textMarks.keptMatchKeys.has(getMatchKey(match))}
              onToggle={() => textMarks.toggleMatch(match)}
              onReveal={() => onReveal(match)}
            />
          </CardSegment>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchBar: {
    ...CONTENT_COLUMN,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingBottom: 6,
  },
  field: { flex: 1 },
  list: { ...CONTENT_COLUMN, flexGrow: 1, paddingBottom: SCREEN_MARGIN },
  guidance: { gap: 6, paddingTop: 2 },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
  heading: { marginTop: 10 },
});
