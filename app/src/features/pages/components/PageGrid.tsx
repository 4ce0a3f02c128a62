import { getPageSizesQuery } from "@sheaf/common/queries/documentQueries";
import type { ReactElement } from "react";
import { FlatList, StyleSheet, useWindowDimensions } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Sortable from "react-native-sortables";
import { playHaptic } from "../../../common/haptics";
import { useEngineQuery } from "../../../common/hooks/useEngineQuery";
import type { PageList } from "../hooks/usePageList";
import type { GridPage } from "../model/pageList";
import { getCellHeight, PageCell } from "./PageCell";

const GRID_PADDING = 10;
const MIN_COLUMN_COUNT = 3;
const PREFERRED_CELL_WIDTH = 150;
/** The height, in viewports, of the rows that stay mounted. */
const MOUNTED_VIEWPORT_COUNT = 5;
const DRAG_DELAY_MS = 250;

export interface PageGridProps {
  list: PageList;
  /** The sortable grid mounts every page, so only a short file can use it. The other grid is virtualized. */
  isSortable?: boolean;
  isDestructive?: boolean;
}

export function PageGrid({
  list,
  isSortable,
  isDestructive,
}: PageGridProps): ReactElement {
  const { file, pages, selectedKeys, dispatch } = list;
  const { data: pageSizes } = useEngineQuery(getPageSizesQuery, file, null);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const { left, right } = useSafeAreaInsets();
  const gridWidth =
    useWindowDimensions().width - left - right - 2 * GRID_PADDING;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(gridWidth / PREFERRED_CELL_WIDTH),
  );
  const cellWidth = Math.floor(gridWidth / columnCount);
  const contentStyle = [styles.content, { width: columnCount * cellWidth }];

  const renderCell = ({
    item: page,
    index,
  }: {
    item: GridPage;
    index: number;
  }): ReactElement => (
    <PageCell
      file={file}
      page={page}
      pageSize={pageSizes?.[page.page - 1]}
      pageNumber={index + 1}
      width={cellWidth}
      isSelected={selectedKeys.has(page.key)}
      isDestructive={isDestructive}
      dispatch={dispatch}
    />
  );

  if (isSortable) {
    return (
      <Animated.ScrollView
        ref={scrollViewRef}
        contentContainerStyle={contentStyle}
      >
        <Sortable.Grid
          data={pages}
          columns={columnCount}
          renderItem={renderCell}
          scrollableRef={scrollViewRef}
          dragActivationDelay={DRAG_DELAY_MS}
          inactiveItemOpacity={1}
          onDragStart={() => playHaptic("impact")}
          onOrderChange={() => playHaptic("tick")}
          onDragEnd={({ data }) => dispatch({ type: "reorder", pages: data })}
        />
      </Animated.ScrollView>
    );
  }

  const rowHeight = getCellHeight(cellWidth);
  return (
    <FlatList
      // FlatList cannot change numColumns while mounted.
      key={columnCount}
      data={pages}
      numColumns={columnCount}
      renderItem={renderCell}
      getItemLayout={(_, index) => ({
        index,
        length: rowHeight,
        offset: styles.content.paddingTop + index * rowHeight,
      })}
      initialNumToRender={5}
      windowSize={MOUNTED_VIEWPORT_COUNT}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: "center", paddingTop: 16, paddingBottom: 4 },
});
