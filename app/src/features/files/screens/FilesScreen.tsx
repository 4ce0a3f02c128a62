import { foldText } from "@sheaf/common/text/foldText";
import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";
import { useAppNavigation } from "../../../app/navigation/routes";
import { CONTENT_COLUMN } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Card, CardSegment } from "../../../common/components/Card";
import { IconButton } from "../../../common/components/IconButton";
import { ListRow } from "../../../common/components/ListRow";
import { SearchField } from "../../../common/components/SearchField";
import { StateView } from "../../../common/components/StateView";
import { TabScreen, TabTitle } from "../../../common/components/TabScreen";
import { useBackButton } from "../../../common/hooks/useBackButton";
import { useIsShortScreen } from "../../../common/hooks/useIsShortScreen";
import { DraftCards } from "../../editor/drafts/DraftCards";
import { useDraftsStore } from "../../editor/drafts/draftsStore";
import { useToolStrings } from "../../tools/hooks/useToolStrings";
import { HistoryRow } from "../components/HistoryRow";
import { groupEntriesByDay } from "../services/groupEntriesByDay";
import type { HistoryEntry } from "../services/historyRecords";
import {
  MAX_RECENT_ENTRY_COUNT,
  useHistoryStore,
} from "../services/historyStore";

export function FilesScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useAppNavigation();
  const getStrings = useToolStrings();
  const entries = useHistoryStore((state) => state.entries);
  const hasDrafts = useDraftsStore((state) => state.drafts.length > 0);
  const isShortScreen = useIsShortScreen();
  const [query, setQuery] = useState<string | null>(null);
  const [showsOlderEntries, setShowsOlderEntries] = useState(false);
  useBackButton(useIsFocused() && query !== null, () => setQuery(null));

  function matchesQuery({ toolId, outputs }: HistoryEntry): boolean {
    const text = foldText(
      [getStrings(toolId).name, ...outputs.map(({ name }) => name)].join(" "),
    );
    return foldText(query ?? "")
      .split(" ")
      .every((word) => text.includes(word));
  }

  const matches = query ? entries.filter(matchesQuery) : entries;
  const shownEntries = showsOlderEntries
    ? matches
    : matches.slice(0, MAX_RECENT_ENTRY_COUNT);
  const olderCount = matches.length - shownEntries.length;
  const showsDrafts = hasDrafts && query === null;

  const emptyState = query ? (
    <StateView
      icon="magnify"
      title={t("files.noMatchTitle")}
      message={t("files.noMatchMessage")}
    />
  ) : (
    <StateView
      title={t("files.emptyTitle")}
      message={t("files.emptyMessage")}
      action={{
        label: t("files.browseTools"),
        onPress: () => navigation.navigate("Tabs", { screen: "Tools" }),
      }}
    />
  );
  const olderRow = (
    <Card style={styles.olderRow}>
      <ListRow
        hasChevron
        icon="history"
        title={t("files.older")}
        description={t("files.olderCount", { count: olderCount })}
        onPress={() => setShowsOlderEntries(true)}
      />
    </Card>
  );

  return (
    <TabScreen>
      <View style={styles.header}>
        {query === null ? (
          <TabTitle title={t("files.title")}>
            {entries.length > 0 && (
              <IconButton
                icon="magnify"
                label={t("files.search")}
                onPress={() => setQuery("")}
              />
            )}
          </TabTitle>
        ) : (
          <SearchField
            autoFocus
            label={t("files.search")}
            value={query}
            onChangeText={setQuery}
            onCancel={() => setQuery(null)}
          />
        )}
      </View>
      <SectionList
        sections={groupEntriesByDay(t, i18n.language, shownEntries)}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={showsDrafts ? <DraftCards /> : null}
        ListHeaderComponentStyle={styles.drafts}
        ListEmptyComponent={showsDrafts && isShortScreen ? null : emptyState}
        ListFooterComponent={olderCount > 0 ? olderRow : null}
        renderSectionHeader={({ section }) => (
          <AppText
            role="heading"
            variant="label"
            color="textSecondary"
            style={styles.day}
          >
            {section.title}
          </AppText>
        )}
        renderItem={({ item, index, section }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          >
            <HistoryRow entry={item} />
          </CardSegment>
        )}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { ...CONTENT_COLUMN, paddingTop: 8 },
  list: { ...CONTENT_COLUMN, flexGrow: 1, paddingBottom: 20 },
  drafts: { paddingTop: 8 },
  day: { paddingTop: 14, paddingBottom: 8 },
  olderRow: { marginTop: 16 },
});
