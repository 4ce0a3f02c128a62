import type { OutputFile } from "@sheaf/common/model/OutputFile";
import { renderPageQuery } from "@sheaf/common/queries/documentQueries";
import { TaskQueue } from "../../../common/TaskQueue";
import { getDocumentUri } from "../../../services/files/directories";
import type { FileStorage } from "../../../services/files/FileStorage";
import { createInputFile } from "../../intake/services/FileIntake";
import type { JobServices } from "../../jobs/services/runJob";

const THUMBNAIL_PIXEL_WIDTH = 480;

// Each render loads a whole document, so they run one at a time.
const renderQueue = new TaskQueue();

export function getThumbnailsUri(files: FileStorage): string {
  return `${files.cacheDirectoryUri}/thumbnails`;
}

export function deleteOutputThumbnails(
  files: FileStorage,
  jobId: string,
): Promise<void> {
  return files.deleteEntry(`${getThumbnailsUri(files)}/${jobId}`);
}

/** Resolves with the URI of a PDF output's first page, which is rendered once and cached. */
export async function loadOutputThumbnail(
  { files, engine }: JobServices,
  output: OutputFile,
  signal: AbortSignal,
): Promise<string> {
  const directoryUri = `${getThumbnailsUri(files)}/${output.jobId}`;
  const thumbnailUri = `${directoryUri}/${output.id}.jpg`;
  if (await files.getSize(thumbnailUri)) return thumbnailUri;

  async function renderThumbnail(): Promise<void> {
    if (await files.getSize(thumbnailUri)) return;
    const file = createInputFile({
      ...output,
      uri: getDocumentUri(files, output.relativePath),
    });
    try {
      const { fileId } = await engine.runQuery(
        renderPageQuery,
        file,
        { pageIndex: 0, pixelWidth: THUMBNAIL_PIXEL_WIDTH },
        { signal },
      );
      await files.createDirectory(directoryUri);
      await files.moveFile(engine.getPreviewUri(file, fileId), thumbnailUri);
    } finally {
      await engine.closeFile(file);
    }
  }

  await renderQueue.enqueueTask(renderThumbnail);
  return thumbnailUri;
}
