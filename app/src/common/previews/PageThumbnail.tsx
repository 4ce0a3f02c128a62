import type { InputFile } from "@sheaf/common/model/files";
import type { ReactElement } from "react";
import { PixelRatio } from "react-native";
import type { PreviewOutcome } from "./PreviewCache";
import { Thumbnail, type ThumbnailLayout } from "./Thumbnail";
import { usePageImage } from "./usePreviewImage";

// Thumbnails yield to the pages of a canvas.
const THUMBNAIL_PRIORITY = 10;
// Similar sizes share one cached image.
const PIXEL_WIDTH_STEP = 60;

/** `width` is in points. A null `pageIndex` requests nothing. */
export function usePageThumbnail(
  file: InputFile,
  pageIndex: number | null,
  width: number,
): PreviewOutcome {
  const pixelWidth =
    Math.ceil((width * PixelRatio.get()) / PIXEL_WIDTH_STEP) * PIXEL_WIDTH_STEP;
  return usePageImage(
    file,
    pageIndex === null ? null : { pageIndex, pixelWidth },
    THUMBNAIL_PRIORITY,
  );
}

interface PageThumbnailProps extends ThumbnailLayout {
  file: InputFile;
  pageIndex: number;
}

export function PageThumbnail({
  file,
  pageIndex,
  ...layout
}: PageThumbnailProps): ReactElement {
  const { image, error } = usePageThumbnail(file, pageIndex, layout.size.width);
  return (
    <Thumbnail image={image} icon={error && "file-alert-outline"} {...layout} />
  );
}
