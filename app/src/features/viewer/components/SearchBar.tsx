import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Keyboard, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAppTheme } from "../../../app/theme/theme";
import { AppText } from "../../../common/components/AppText";
import { Button } from "../../../common/components/Button";
import { IconButton } from "../../../common/components/IconButton";
import { useOpenTool } from "../hooks/useOpenTool";
import { MAX_MATCH_COUNT } from "../services/DocumentSearch";
import type { ViewerProps } from "../services/Viewer";
import { FloatingCard } from "./FloatingCard";
import { OcrOffer } from "./OcrOffer";
import { SearchResultsSheet } from "./SearchResultsSheet";

function MatchControls({ viewer }: ViewerProps): ReactElement {
  const { t } = useTranslation();
  const { search } = viewer;
  const [showsResults, setShowsResults] = useState(false);

  function showResults(): void {
    Keyboard.dismiss();
    setShowsResults(true);
  }

  return (
    <>
      <IconButton
        icon="format-list-text"
        label={t("viewer.search.allResults")}
        onPress={showResults}
      />
      <IconButton
        icon="chevron-up"
        size={28}
        label={t("viewer.search.previous")}
        onPress={() => search.stepMatch(-1)}
      />
      <IconButton
        icon="chevron-down"
        size={28}
        label={t("viewer.search.next")}
        onPress={() => search.stepMatch(1)}
      />
      <SearchResultsSheet
        viewer={viewer}
        isVisible={showsResults}
        onClose={() => setShowsResults(false)}
      />
    </>
  );
}

/** The count and the controls of an open search, or the offer of OCR where there is nothing to search. */
export function SearchBar({ viewer }: ViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const openTool = useOpenTool(viewer);
  const { search } = viewer;
  const {
    searchTerm,
    matches,
    currentMatch,
    isSearching,
    hasText,
    hasScannedPages,
    hasFailed,
  } = useStore(search.store);

  if (hasText === false && !isSearching) {
    return (
      <OcrOffer
        viewer={viewer}
        title={t("viewer.ocr.fileTitle")}
        message={t("viewer.ocr.searchMessage")}
        onClose={() => search.closeSearch()}
      />
    );
  }
  if (hasText && searchTerm.trim() === "") return null;

  function getStatusText(): string {
    if (hasFailed) return t("viewer.search.failed");
    if (!currentMatch)
      return t(
        isSearching ? "viewer.search.searching" : "viewer.search.noResults",
      );
    return t(
      matches.length < MAX_MATCH_COUNT
        ? "viewer.search.position"
        : "viewer.search.cappedPosition",
      {
        position: matches.indexOf(currentMatch) + 1,
        total: matches.length,
      },
    );
  }

  function renderControls(): ReactElement | null {
    if (hasFailed)
      return (
        <Button
          isCompact
          variant="tonal"
          label={t("common.retry")}
          onPress={() => search.setSearchTerm(searchTerm)}
        />
      );
    if (currentMatch) return <MatchControls viewer={viewer} />;
    if (isSearching || !hasScannedPages) return null;
    return (
      <Button
        isCompact
        variant="tonal"
        label={t("viewer.ocr.action")}
        onPress={() => openTool("ocr")}
      />
    );
  }

  return (
    <FloatingCard style={styles.bar}>
      {isSearching && (
        <ActivityIndicator
          aria-hidden
          color={colors.primary}
          style={styles.spinner}
        />
      )}
      <View role="status" aria-live="polite" style={styles.status}>
        <AppText variant="bodyStrong">{getStatusText()}</AppText>
        {currentMatch && (
          <AppText variant="tile" color="textSecondary">
            {t("viewer.page", { page: currentMatch.pageIndex + 1 })}
          </AppText>
        )}
      </View>
      {renderControls()}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 20,
    paddingRight: 6,
  },
  spinner: { marginRight: 10 },
  status: { flex: 1, paddingVertical: 6 },
});
