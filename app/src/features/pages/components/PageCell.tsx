import type { Size } from "@sheaf/common/geometry/types";
import type { InputFile } from "@sheaf/common/model/files";
import { memo, type Dispatch, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Icon } from "../../../common/components/Icon";
import { Touchable } from "../../../common/components/Touchable";
import { playHaptic } from "../../../common/haptics";
import type { GridPage, PageListAction } from "../model/pageList";
import { PagePicture } from "./PagePicture";

const CELL_PADDING = 9;
const PICTURE_ASPECT_RATIO = 0.75;
const NUMBER_HEIGHT = 32;

function getPictureBounds(cellWidth: number): Size {
  const width = cellWidth - 2 * CELL_PADDING;
  return { width, height: Math.round(width / PICTURE_ASPECT_RATIO) };
}

export function getCellHeight(cellWidth: number): number {
  return getPictureBounds(cellWidth).height + NUMBER_HEIGHT;
}

interface PageCellProps {
  file: InputFile;
  page: GridPage;
  /** Undefined while it loads. */
  pageSize: Size | undefined;
  pageNumber: number;
  width: number;
  isSelected: boolean;
  /** Whether selecting marks the page for removal. */
  isDestructive?: boolean;
  dispatch: Dispatch<PageListAction>;
}

export const PageCell = memo(function PageCell({
  file,
  page,
  pageSize,
  pageNumber,
  width,
  isSelected,
  isDestructive,
  dispatch,
}: PageCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bounds = getPictureBounds(width);

  function toggleSelection(): void {
    playHaptic("tick");
    dispatch({ type: "toggle", key: page.key });
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t(page.isBlank ? "pages.blankPage" : "pages.page", {
        pageNumber,
      })}
      onPress={toggleSelection}
      style={[styles.cell, { width, height: getCellHeight(width) }]}
    >
      <View style={[styles.picture, { height: bounds.height }]}>
        <PagePicture
          file={file}
          page={page}
          pageSize={pageSize ?? bounds}
          bounds={bounds}
        >
          {isSelected && (
            <View
              style={[
                styles.outline,
                isDestructive && styles.destructiveOutline,
              ]}
            >
              <View
                style={[styles.badge, isDestructive && styles.destructiveBadge]}
              >
                <Icon
                  name={isDestructive ? "trash-can-outline" : "check"}
                  size={15}
                  color={isDestructive ? "onError" : "onPrimary"}
                />
              </View>
            </View>
          )}
        </PagePicture>
      </View>
      <AppText
        variant={isSelected ? "label" : "caption"}
        color={isSelected ? "text" : "textSecondary"}
      >
        {pageNumber}
      </AppText>
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  cell: { alignItems: "center", justifyContent: "center", gap: 5 },
  picture: { justifyContent: "center", pointerEvents: "none" },
  outline: {
    position: "absolute",
    inset: -3,
    alignItems: "flex-end",
    padding: 5,
    borderWidth: 3,
    borderRadius: RADII.small + 3,
    borderColor: colors.primary,
  },
  destructiveOutline: { borderColor: colors.error },
  badge: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  destructiveBadge: { backgroundColor: colors.error },
}));
