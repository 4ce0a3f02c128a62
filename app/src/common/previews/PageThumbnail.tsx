import type { InputFile } from "@sheaf/common/model/files";
import type { ReactElement } from "react";
import { PixelRatio } from "react-native";
import { Thumbnail, type ThumbnailLayout } from "./Thumbnail";
import { usePageImage } from "./usePreviewImage";

// Thumbnails yield to the pages of a canvas.
const THUMBNAIL_PRIORITY = 10;
// Similar sizes share one cached image.
const PIXEL_WIDTH_STEP = 60;

interface PageThumbnailProps extends ThumbnailLayout {
  file: InputFile;
  pageIndex: number;
}

export function PageThumbnail({
  file,
  pageIndex,
  ...layout
}: PageThumbnailProps): ReactElement {
  const pixelWidth =
    Math.ceil((layout.size.width * PixelRatio.get()) / PIXEL_WIDTH_STEP) *
    PIXEL_WIDTH_STEP;
  const { image, error } = usePageImage(
    file,
    { pageIndex, pixelWidth },
    THUMBNAIL_PRIORITY,
  );
  return (
    <Thumbnail image={image} icon={error && "file-alert-outline"} {...layout} />
  );
}
