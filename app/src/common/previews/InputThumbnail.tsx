import type { InputFile } from "@sheaf/common/model/files";
import type { ReactElement } from "react";
import { isDisplayableImage } from "./fileTypes";
import { PageThumbnail } from "./PageThumbnail";
import {
  LIST_THUMBNAIL_SIZE,
  Thumbnail,
  type ThumbnailLayout,
} from "./Thumbnail";

export function InputThumbnail({
  file,
  size = LIST_THUMBNAIL_SIZE,
  frameStyle,
}: Partial<ThumbnailLayout> & { file: InputFile }): ReactElement {
  if (file.pageCount)
    return (
      <PageThumbnail
        file={file}
        pageIndex={0}
        size={size}
        frameStyle={frameStyle}
      />
    );
  const image = isDisplayableImage(file.mimeType)
    ? { uri: file.uri }
    : undefined;
  return (
    <Thumbnail
      image={image}
      mimeType={file.mimeType}
      size={size}
      frameStyle={frameStyle}
    />
  );
}
