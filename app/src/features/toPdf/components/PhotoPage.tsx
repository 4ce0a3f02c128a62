import type { InputFile } from "@sheaf/common/model/files";
import { renderImageQuery } from "@sheaf/common/queries/imageQueries";
import type { PhotoOptions } from "@sheaf/common/tools/toPdf/photoTools";
import { layoutPhotoPage } from "@sheaf/common/toPdf/layoutPhotoPage";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { AppText } from "../../../common/components/AppText";
import { Icon } from "../../../common/components/Icon";
import { Skeleton } from "../../../common/components/Skeleton";
import { getOverlayRectStyle } from "../../../common/pageCanvas/placementStyles";
import { LocalImage } from "../../../common/previews/LocalImage";
import type { PreviewOutcome } from "../../../common/previews/PreviewCache";
import { usePreviewImage } from "../../../common/previews/usePreviewImage";

const PREVIEW_PARAMS = { maxSidePixels: 560 };
const PENDING_PHOTO_SIZE = { width: 3, height: 4 };

/** One to four files. */
export type PagePhotos = [InputFile, ...InputFile[]];

interface PhotoPageProps {
  files: PagePhotos;
  pageNumber: number;
  options: PhotoOptions;
  /** The length of the page's longer side on screen. */
  maxSide: number;
}

function usePhoto(files: PagePhotos, index: number): PreviewOutcome {
  const file = files[index];
  return usePreviewImage(
    renderImageQuery,
    file ?? files[0],
    file ? PREVIEW_PARAMS : null,
  );
}

export function PhotoPage({
  files,
  pageNumber,
  options,
  maxSide,
}: PhotoPageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const photos = [
    usePhoto(files, 0),
    usePhoto(files, 1),
    usePhoto(files, 2),
    usePhoto(files, 3),
  ].slice(0, files.length);
  const { width, height, photoRects } = layoutPhotoPage(
    photos.map(({ image }) => image ?? PENDING_PHOTO_SIZE),
    options,
  );
  const scale = maxSide / Math.max(width, height);

  function renderPhoto({ image, error }: PreviewOutcome = {}): ReactElement {
    if (image)
      return <LocalImage uri={image.uri} style={StyleSheet.absoluteFill} />;
    if (!error) return <Skeleton style={StyleSheet.absoluteFill} />;
    return (
      <View style={styles.failure}>
        <Icon name="image-broken-variant" color="error" />
      </View>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t("toPdf.photoPage", { pageNumber, count: files.length })}
      style={styles.item}
    >
      <View style={[styles.pageSlot, { height: maxSide }]}>
        <View
          style={[
            styles.page,
            { width: width * scale, height: height * scale },
          ]}
        >
          {photoRects.map((rect, index) => (
            <View key={index} style={getOverlayRectStyle(rect, scale)}>
              {renderPhoto(photos[index])}
            </View>
          ))}
        </View>
      </View>
      <AppText variant="tile" color="textSecondary">
        {pageNumber}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  item: { alignItems: "center", gap: 6 },
  pageSlot: { justifyContent: "center" },
  page: {
    backgroundColor: colors.paper,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  failure: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.errorContainer,
  },
}));
