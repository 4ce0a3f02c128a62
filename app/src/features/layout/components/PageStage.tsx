import { fitInRect } from "@sheaf/common/geometry/fitInRect";
import { inflateRect } from "@sheaf/common/geometry/rects";
import type { Rect, Size } from "@sheaf/common/geometry/types";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { getRectStyle } from "../../../common/pageCanvas/placementStyles";
import { LocalImage } from "../../../common/previews/LocalImage";
import { PageSkeleton } from "../../../common/previews/PageSkeleton";
import { PreviewArea } from "../../../common/previews/PreviewArea";
import { LIST_THUMBNAIL_SIZE } from "../../../common/previews/Thumbnail";

interface PageStageProps {
  /** Without it, the page is a loading placeholder. */
  image?: Size & { uri: string };
  label: string;
  margin: number;
  renderOverlay?(pageSize: Size): ReactNode;
}

/** One page, as large as its parent allows. The old image stays until a new one has loaded. */
export function PageStage({
  image,
  label,
  margin,
  renderOverlay,
}: PageStageProps): ReactElement {
  const styles = useStyles();

  function renderPage(bounds: Rect): ReactElement | null {
    const rect = fitInRect(
      image ?? LIST_THUMBNAIL_SIZE,
      inflateRect(bounds, -margin),
    );
    if (rect.w <= 0) return null;
    return (
      <View style={[styles.page, getRectStyle(rect)]}>
        {image ? (
          <>
            <LocalImage
              accessible
              accessibilityLabel={label}
              uri={image.uri}
              contentFit="fill"
              style={StyleSheet.absoluteFill}
            />
            {renderOverlay?.({ width: rect.w, height: rect.h })}
          </>
        ) : (
          <PageSkeleton />
        )}
      </View>
    );
  }

  return <PreviewArea>{renderPage}</PreviewArea>;
}

const useStyles = createStylesHook(({ colors }) => ({
  page: {
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
