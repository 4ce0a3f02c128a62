import type { Size } from "@sheaf/common/geometry/types";
import type { InputFile } from "@sheaf/common/model/files";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { createStylesHook } from "../../app/theme/theme";
import { AppText } from "../components/AppText";
import { Touchable } from "../components/Touchable";
import { PageThumbnail } from "../previews/PageThumbnail";
import type { PageCanvasController } from "./PageCanvasController";
import { useCurrentPageIndex } from "./usePageCanvas";

const THUMBNAIL_SIZE = { width: 56, height: 72 };
const ITEM_WIDTH = 68;
const INITIAL_ITEM_COUNT = 16;

interface ThumbnailStripProps {
  canvas: PageCanvasController;
  file: InputFile;
}

/** A row of pages that follows the canvas, and scrolls it to the one that is tapped. */
export function ThumbnailStrip({
  canvas,
  file,
}: ThumbnailStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<FlatList<Size>>(null);
  const currentPageIndex = useCurrentPageIndex(canvas);
  const [stripWidth, setStripWidth] = useState(0);
  const [initialIndex] = useState(
    currentPageIndex < INITIAL_ITEM_COUNT ? 0 : currentPageIndex - 2,
  );

  useEffect(() => {
    // Before the first layout, the list would centre the page on its left edge.
    if (stripWidth === 0) return;
    listRef.current?.scrollToIndex({
      index: currentPageIndex,
      viewPosition: 0.5,
    });
  }, [currentPageIndex, stripWidth]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={canvas.pageSizes}
      extraData={currentPageIndex}
      initialScrollIndex={initialIndex}
      initialNumToRender={INITIAL_ITEM_COUNT}
      windowSize={3}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      getItemLayout={(_, index) => ({
        index,
        length: ITEM_WIDTH,
        offset: index * ITEM_WIDTH,
      })}
      onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
      style={styles.strip}
      renderItem={({ index }) => {
        const isCurrent = index === currentPageIndex;
        return (
          <Touchable
            aria-label={t("pageCanvas.goToPage", { page: index + 1 })}
            onPress={() => canvas.scrollToPage(index)}
            style={styles.item}
          >
            <PageThumbnail
              file={file}
              pageIndex={index}
              size={THUMBNAIL_SIZE}
              frameStyle={isCurrent && styles.currentFrame}
            />
            <AppText
              variant="tile"
              color={isCurrent ? "primary" : "textSecondary"}
            >
              {index + 1}
            </AppText>
          </Touchable>
        );
      }}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.surface },
  item: { width: ITEM_WIDTH, alignItems: "center", gap: 3, paddingVertical: 6 },
  currentFrame: { borderWidth: 2, borderColor: colors.primary },
}));
