import {
  getBookmarksQuery,
  type Destination,
} from "@sheaf/common/queries/viewerQueries";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../common/components/AppText";
import { ErrorView } from "../../../common/components/ErrorView";
import { ListSkeleton } from "../../../common/components/ListSkeleton";
import { useEngineQuery } from "../../../common/hooks/useEngineQuery";
import { useCurrentPageIndex } from "../../../common/pageCanvas/usePageCanvas";
import type { ViewerProps } from "../services/Viewer";
import { PageRow } from "./PageRow";
import { SheetList } from "./SheetList";

const INDENT = 16;
const MAX_INDENTED_DEPTH = 5;

export interface ContentsListProps extends ViewerProps {
  onSelect(destination: Destination): void;
}

export function BookmarkList({
  viewer: { file, canvas },
  onSelect,
}: ContentsListProps): ReactElement {
  const {
    data: bookmarks = [],
    error,
    retry,
  } = useEngineQuery(getBookmarksQuery, file, null);
  const pageIndex = useCurrentPageIndex(canvas);
  const currentIndex = bookmarks
    .map(
      ({ destination }) =>
        destination !== null && destination.pageIndex <= pageIndex,
    )
    .lastIndexOf(true);

  return (
    <SheetList
      key={bookmarks.length}
      data={bookmarks}
      initialScrollIndex={currentIndex > 0 ? currentIndex - 1 : undefined}
      ListEmptyComponent={
        error ? (
          <ErrorView error={error} onRetry={retry} />
        ) : (
          <ListSkeleton rowCount={4} />
        )
      }
      renderItem={({ item: { title, depth, destination }, index }) => (
        <PageRow
          pageIndex={destination?.pageIndex}
          rowIndex={index}
          rowCount={bookmarks.length}
          isCurrent={index === currentIndex}
          onPress={() => destination && onSelect(destination)}
        >
          <AppText
            variant={depth === 0 ? "bodyStrong" : "body"}
            color={index === currentIndex ? "primary" : "text"}
            numberOfLines={2}
            style={[
              styles.title,
              { marginLeft: INDENT * Math.min(depth, MAX_INDENTED_DEPTH) },
            ]}
          >
            {title}
          </AppText>
        </PageRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
