import type { TextMatch } from "@sheaf/common/queries/textQueries";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { createStylesHook } from "../../../app/theme/theme";
import { AppText } from "../../../common/components/AppText";
import { Sheet, type SheetControls } from "../../../common/components/Sheet";
import type { ViewerProps } from "../services/Viewer";
import { PageRow } from "./PageRow";
import { SheetList } from "./SheetList";

export function SearchResultsSheet({
  viewer: { search },
  ...controls
}: ViewerProps & SheetControls): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { matches, currentMatch } = useStore(search.store);

  function selectMatch(match: TextMatch): void {
    controls.onClose();
    search.selectMatch(match);
  }

  return (
    <Sheet
      isScrollable={false}
      title={t("viewer.search.resultCount", { count: matches.length })}
      {...controls}
    >
      <SheetList
        data={matches}
        initialScrollIndex={currentMatch ? matches.indexOf(currentMatch) : 0}
        renderItem={({ item: match, index }) => (
          <PageRow
            pageIndex={match.pageIndex}
            rowIndex={index}
            rowCount={matches.length}
            isCurrent={match === currentMatch}
            onPress={() => selectMatch(match)}
          >
            <AppText
              color="textSecondary"
              numberOfLines={2}
              style={styles.snippet}
            >
              {match.snippet.before}
              <AppText variant="bodyStrong" style={styles.match}>
                {match.snippet.text}
              </AppText>
              {match.snippet.after}
            </AppText>
          </PageRow>
        )}
      />
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  snippet: { flex: 1 },
  match: { backgroundColor: colors.warningContainer },
}));
