import { toToolError } from "@sheaf/common/errors/ToolError";
import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import type { OutputFile } from "@sheaf/common/model/OutputFile";
import { useEffect, useState, type ReactElement } from "react";
import { useServices } from "../../../app/ServicesContext";
import type { IconName } from "../../../common/components/Icon";
import { isDisplayableImage } from "../../../common/previews/fileTypes";
import {
  LIST_THUMBNAIL_SIZE,
  Thumbnail,
  type ThumbnailLayout,
} from "../../../common/previews/Thumbnail";
import { getDocumentUri } from "../../../services/files/directories";
import { loadOutputThumbnail } from "../services/outputThumbnails";

function PdfOutputThumbnail({
  output,
  ...layout
}: ThumbnailLayout & { output: OutputFile }): ReactElement {
  const services = useServices();
  const [content, setContent] = useState<{
    image?: { uri: string };
    mimeType?: string;
    icon?: IconName;
  }>({});

  useEffect(() => {
    const abortController = new AbortController();
    loadOutputThumbnail(services, output, abortController.signal).then(
      (uri) => setContent({ image: { uri } }),
      (error: unknown) => {
        if (abortController.signal.aborted) return;
        setContent(
          toToolError(error).code === "PASSWORD_REQUIRED"
            ? { icon: "lock-outline" }
            : { mimeType: output.mimeType },
        );
      },
    );
    return () => abortController.abort();
  }, [services, output]);

  return <Thumbnail {...content} {...layout} />;
}

export function OutputThumbnail({
  output,
  size = LIST_THUMBNAIL_SIZE,
  ...layout
}: Partial<ThumbnailLayout> & { output: OutputFile }): ReactElement {
  const { files } = useServices();
  if (output.mimeType === MIME_TYPES.pdf)
    return (
      <PdfOutputThumbnail
        key={output.id}
        output={output}
        size={size}
        {...layout}
      />
    );
  const image = isDisplayableImage(output.mimeType)
    ? { uri: getDocumentUri(files, output.relativePath) }
    : undefined;
  return (
    <Thumbnail
      image={image}
      mimeType={output.mimeType}
      size={size}
      {...layout}
    />
  );
}
