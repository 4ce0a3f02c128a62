import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { MAX_SHEET_WIDTH, SCREEN_MARGIN } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Touchable } from "../../../common/components/Touchable";
import { useCurrentPageIndex } from "../../../common/pageCanvas/usePageCanvas";
import { PageThumbnail } from "../../../common/previews/PageThumbnail";
import type { ContentsListProps } from "./BookmarkList";
import { SheetList } from "./SheetList";

const IDEAL_CELL_WIDTH = 115;
const CELL_GAP = 12;
const HEIGHT_PER_WIDTH = 1.35;

export function ThumbnailGrid({
  viewer: { file, canvas },
  onSelect,
}: ContentsListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = useCurrentPageIndex(canvas);
  const gridWidth =
    Math.min(useWindowDimensions().width, MAX_SHEET_WIDTH) - 2 * SCREEN_MARGIN;
  const columnCount = Math.round(gridWidth / IDEAL_CELL_WIDTH);
  const width = gridWidth / columnCount - CELL_GAP;

  return (
    <SheetList
      data={canvas.pageSizes}
      numColumns={columnCount}
      initialScrollIndex={currentIndex}
      renderItem={({ index }) => (
        <Touchable
          aria-label={t("pageCanvas.goToPage", { page: index + 1 })}
          onPress={() => onSelect({ pageIndex: index, y: 0 })}
          style={styles.cell}
        >
          <PageThumbnail
            key={index}
            file={file}
            pageIndex={index}
            size={{ width, height: width * HEIGHT_PER_WIDTH }}
            frameStyle={index === currentIndex && styles.currentFrame}
          />
          <AppText
            variant="label"
            color={index === currentIndex ? "primary" : "textSecondary"}
          >
            {index + 1}
          </AppText>
        </Touchable>
      )}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cell: { alignItems: "center", gap: 4, paddingVertical: 6 },
  currentFrame: { borderWidth: 2.5, borderColor: colors.primary },
}));
