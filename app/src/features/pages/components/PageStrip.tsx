import type { Size } from "@sheaf/common/geometry/types";
import type { InputFile } from "@sheaf/common/model/files";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { SCREEN_MARGIN } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Icon } from "../../../common/components/Icon";
import { useIsWideScreen } from "../../../common/hooks/useIsWideScreen";
import { InputThumbnail } from "../../../common/previews/InputThumbnail";
import { PageThumbnail } from "../../../common/previews/PageThumbnail";
import { Thumbnail } from "../../../common/previews/Thumbnail";

const SLOTS_PER_ROW = 5;
const SLOTS_PER_WIDE_ROW = 7;
/** The gaps between a row's slots, and the padding and border around them. */
const ROW_SPACING = 4 * 6 + 2 * 9;
const MAX_SLOT_WIDTH = 84;
const SLOT_ASPECT_RATIO = 0.76;

/** A page of a PDF, a photo (no `pageIndex`) or a blank page (no `file`). */
export interface PreviewPage {
  file?: InputFile;
  pageIndex?: number;
  pageNumber: number;
  isHighlighted?: boolean;
}

function useSlotSize(): Size {
  const rowWidth =
    useWindowDimensions().width - 2 * SCREEN_MARGIN - ROW_SPACING;
  const width = Math.min(Math.floor(rowWidth / SLOTS_PER_ROW), MAX_SLOT_WIDTH);
  return { width, height: Math.round(width / SLOT_ASPECT_RATIO) };
}

function SlotThumbnail({
  file,
  pageIndex,
  isHighlighted,
}: PreviewPage): ReactElement {
  const styles = useStyles();
  const layout = {
    size: useSlotSize(),
    frameStyle: [!file && styles.blank, isHighlighted && styles.highlighted],
  };
  if (!file) return <Thumbnail icon="plus" {...layout} />;
  return pageIndex === undefined ? (
    <InputThumbnail file={file} {...layout} />
  ) : (
    <PageThumbnail file={file} pageIndex={pageIndex} {...layout} />
  );
}

/** Numbered thumbnails in a row. An ellipsis stands for the middle pages that do not fit. */
export function PageStrip({
  pages,
  maxSlotCount,
}: {
  pages: readonly PreviewPage[];
  maxSlotCount?: number;
}): ReactElement {
  const styles = useStyles();
  const size = useSlotSize();
  const slotsPerRow = useIsWideScreen() ? SLOTS_PER_WIDE_ROW : SLOTS_PER_ROW;
  const slotCount = maxSlotCount ?? slotsPerRow;
  const slots =
    pages.length > slotCount
      ? [...pages.slice(0, slotCount - 2), null, ...pages.slice(-1)]
      : pages;
  return (
    <View aria-hidden style={styles.row}>
      {slots.map((page) =>
        page ? (
          <View key={page.pageNumber} style={styles.slot}>
            <SlotThumbnail {...page} />
            <AppText
              variant="tile"
              color={page.isHighlighted ? "primary" : "textSecondary"}
            >
              {page.pageNumber}
            </AppText>
          </View>
        ) : (
          <View key="ellipsis" style={[styles.slot, size]}>
            <Icon name="dots-horizontal" color="textSecondary" />
          </View>
        ),
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: "row", gap: 6 },
  slot: { alignItems: "center", justifyContent: "center", gap: 3 },
  blank: { backgroundColor: colors.paper },
  highlighted: { borderWidth: 2, borderColor: colors.primary },
}));
