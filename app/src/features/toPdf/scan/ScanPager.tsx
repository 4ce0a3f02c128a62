import { fitInRect } from "@sheaf/common/geometry/fitInRect";
import { getPaperSize } from "@sheaf/common/geometry/paperSizes";
import { inflateRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { InputFile } from "@sheaf/common/model/files";
import { renderScanQuery } from "@sheaf/common/queries/scanQueries";
import type { ScanFilter, ScanPage } from "@sheaf/common/toPdf/ScanPage";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";
import { createStylesHook, useAppTheme } from "../../../app/theme/theme";
import {
  MIN_TOUCH_SIZE,
  RADII,
  SCREEN_MARGIN,
} from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { IconButton } from "../../../common/components/IconButton";
import { getRectStyle } from "../../../common/pageCanvas/placementStyles";
import { LocalImage } from "../../../common/previews/LocalImage";
import { PreviewArea } from "../../../common/previews/PreviewArea";
import { PreviewError } from "../../../common/previews/PreviewError";
import { usePreviewImage } from "../../../common/previews/usePreviewImage";
import type { ScanProps } from "./ScanProps";

interface ScanPreviewProps {
  file: InputFile;
  params: ScanPage & { filter: ScanFilter };
  bounds: Rect;
  priority: number;
}

function ScanPreview({
  file,
  params,
  bounds,
  priority,
}: ScanPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const { image, error, retry } = usePreviewImage(
    renderScanQuery,
    file,
    params,
    priority,
  );
  // The previous rendering stays while another filter renders.
  const [shownImage, setShownImage] = useState(image);
  if (image && image !== shownImage) setShownImage(image);
  if (error) return <PreviewError error={error} onRetry={retry} />;

  const area = inflateRect(
    { ...bounds, h: bounds.h - MIN_TOUCH_SIZE + SCREEN_MARGIN },
    -SCREEN_MARGIN,
  );
  const frame = getRectStyle(fitInRect(shownImage ?? getPaperSize("a4"), area));
  return (
    <View aria-busy={!image} style={[styles.page, frame]}>
      {shownImage && (
        <LocalImage uri={shownImage.uri} style={StyleSheet.absoluteFill} />
      )}
      {!image && (
        <View style={styles.progress}>
          <ActivityIndicator
            aria-label={t("toPdf.scan.preparing")}
            color={colors.onOverlay}
          />
        </View>
      )}
    </View>
  );
}

function PageScroller({
  selection,
  form,
  pages,
  bounds,
}: ScanProps & { bounds: Rect }): ReactElement {
  const { currentIndex } = pages;
  const scrollView = useRef<ScrollView>(null);
  const scrolledIndex = useRef(0);
  const scrollToCurrentPage = (): void =>
    scrollView.current?.scrollTo({
      x: currentIndex * bounds.w,
      animated: false,
    });

  useEffect(() => {
    if (scrolledIndex.current !== currentIndex) scrollToCurrentPage();
  });

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onContentSizeChange={scrollToCurrentPage}
      onScroll={({ nativeEvent }) => {
        // The offset of a view that is being resized or removed does not identify a page.
        if (Math.abs(nativeEvent.layoutMeasurement.width - bounds.w) > 1)
          return;
        const index = Math.max(
          0,
          Math.round(nativeEvent.contentOffset.x / bounds.w),
        );
        if (index !== scrolledIndex.current) pages.setCurrentIndex(index);
        scrolledIndex.current = index;
      }}
    >
      {selection.inputs.map((file, index) => {
        const distance = Math.abs(index - currentIndex);
        const params = {
          ...pages.getPage(file),
          filter: form.values.filter as ScanFilter,
        };
        return (
          <View key={file.id} style={{ width: bounds.w, height: bounds.h }}>
            {distance <= 1 && (
              <ScanPreview
                file={file}
                params={params}
                bounds={bounds}
                priority={distance}
              />
            )}
          </View>
        );
      })}
    </ScrollView>
  );
}

export function ScanPager(props: ScanProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currentIndex, setCurrentIndex } = props.pages;
  const counts = {
    page: currentIndex + 1,
    pageCount: props.selection.inputs.length,
  };
  return (
    <PreviewArea>
      {(bounds) => (
        <>
          <PageScroller {...props} bounds={bounds} />
          <View style={styles.counter}>
            <IconButton
              icon="chevron-left"
              label={t("toPdf.scan.previousPage")}
              isDisabled={currentIndex === 0}
              onPress={() => setCurrentIndex(currentIndex - 1)}
            />
            <AppText variant="label" aria-live="polite">
              {t("pageCanvas.currentPage", counts)}
            </AppText>
            <IconButton
              icon="chevron-right"
              label={t("toPdf.scan.nextPage")}
              isDisabled={counts.page === counts.pageCount}
              onPress={() => setCurrentIndex(currentIndex + 1)}
            />
          </View>
        </>
      )}
    </PreviewArea>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  progress: {
    padding: 12,
    borderRadius: RADII.pill,
    backgroundColor: colors.overlay,
  },
  page: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.paper,
    boxShadow: `0 2px 12px ${colors.shadow}`,
  },
  counter: {
    position: "absolute",
    bottom: 0,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
  },
}));
