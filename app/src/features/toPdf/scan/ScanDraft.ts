import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import type { InputFile } from "@sheaf/common/model/files";
import { scanPageSchema, type ScanPage } from "@sheaf/common/toPdf/ScanPage";
import * as z from "zod";
import { TaskQueue } from "../../../common/TaskQueue";
import { getDocumentUri } from "../../../services/files/directories";
import type { FileStorage } from "../../../services/files/FileStorage";
import {
  deleteJsonFile,
  readJsonFile,
  writeJsonFile,
} from "../../../services/files/jsonFiles";
import { createInputFile } from "../../intake/services/FileIntake";

const FORMAT_VERSION = 1;
const DRAFT_PATH = "scan";

export const UNEDITED_PAGE: ScanPage = { quarterTurns: 0 };

const photoSchema = z.object({
  id: z.string().regex(/^[\w-]+$/),
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  page: scanPageSchema.catch(UNEDITED_PAGE),
});

const recordSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  photos: z.array(z.unknown()),
});

export interface ScannedPhoto {
  file: InputFile;
  page: ScanPage;
}

/** Keeps the photos of an unsaved scan on disk, since Android can kill the app while the camera is open. */
export class ScanDraft {
  private readonly directoryUri: string;
  private readonly recordUri: string;
  private readonly writeQueue = new TaskQueue();

  constructor(private readonly files: FileStorage) {
    this.directoryUri = getDocumentUri(files, DRAFT_PATH);
    this.recordUri = `${this.directoryUri}/draft.json`;
  }

  async readPhotos(): Promise<ScannedPhoto[]> {
    const stored = await readJsonFile(this.files, this.recordUri).catch(
      () => null,
    );
    if (stored === undefined) return [];
    const record = recordSchema.safeParse(stored).data;
    return (record?.photos ?? (await this.listPhotoFiles()))
      .flatMap((photo) => photoSchema.safeParse(photo).data ?? [])
      .map(({ id, page, ...file }) => ({
        file: {
          ...createInputFile({ ...file, uri: this.getPhotoUri(id) }),
          id,
        },
        page,
      }));
  }

  /** An empty list means that nothing is unsaved. */
  storePhotos(photos: readonly ScannedPhoto[]): Promise<void> {
    return this.writeQueue.enqueueTask(() => this.writeRecord(photos));
  }

  /** Call it only while the scanner is closed: an open one would overwrite the record. */
  async appendPhoto(file: InputFile): Promise<void> {
    const photos = await this.readPhotos();
    await this.storePhotos([...photos, { file, page: UNEDITED_PAGE }]);
  }

  /** Call it only while the scanner is closed: Undo can still need a deleted page's photo. */
  async deleteUnusedPhotos(): Promise<void> {
    await this.writeQueue.waitForQueuedTasks();
    if ((await readJsonFile(this.files, this.recordUri)) === undefined)
      await this.files.deleteEntry(this.directoryUri);
  }

  /** Stands in for an unreadable record. The order and the edits are lost, but no photo is. */
  private async listPhotoFiles(): Promise<unknown[]> {
    const ids = await this.files.listDirectory(this.directoryUri);
    return Promise.all(
      ids.map(async (id) => ({
        id,
        name: "IMG.jpg",
        mimeType: MIME_TYPES.jpg,
        sizeBytes: await this.files.getSize(this.getPhotoUri(id)),
      })),
    );
  }

  private getPhotoUri(fileId: string): string {
    return `${this.directoryUri}/${fileId}`;
  }

  private async writeRecord(photos: readonly ScannedPhoto[]): Promise<void> {
    const { files } = this;
    if (photos.length === 0) return deleteJsonFile(files, this.recordUri);
    await files.createDirectory(this.directoryUri);
    for (const { file } of photos) {
      const uri = this.getPhotoUri(file.id);
      if ((await files.getSize(uri)) !== file.sizeBytes)
        await files.copyFile(file.uri, uri);
    }
    await writeJsonFile(files, this.recordUri, {
      formatVersion: FORMAT_VERSION,
      photos: photos.map(({ file, page }) =>
        photoSchema.parse({ ...file, page }),
      ),
    });
  }
}
