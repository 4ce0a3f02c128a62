import { createUuid } from "@sheaf/common/model/createUuid";
import type { InputFile } from "@sheaf/common/model/files";
import type { AppServices } from "../../../app/ServicesContext";
import { TaskQueue } from "../../../common/TaskQueue";
import { createInputFile } from "../../intake/services/FileIntake";
import type { EditorObject } from "../model/EditorObject";
import {
  deleteDraftRecord,
  DOCUMENT_NAME,
  getDraftUri,
  writeDraftRecord,
  type DraftRecord,
} from "./draftRecords";
import { deleteDraft, findDraft, setListedDraft } from "./draftsStore";

type Objects = readonly EditorObject[];

/** Keeps the draft of an open editor on disk. */
export class OpenDraft {
  private readonly id: string;
  private readonly pictures = new Map<string, InputFile>();
  private hasDocumentCopy: boolean;
  private latestObjects: Objects | null = null;
  private readonly writeQueue = new TaskQueue();

  constructor(
    private readonly services: Pick<AppServices, "files" | "engine">,
    private readonly file: InputFile,
    private readonly toolId: DraftRecord["toolId"],
    resumed: DraftRecord | undefined,
  ) {
    this.id = resumed?.id ?? createUuid();
    this.hasDocumentCopy = resumed !== undefined;
    for (const picture of resumed?.pictures ?? [])
      this.registerPicture(picture);
  }

  /** Copies `source` into the draft, and resolves with its attachment name. */
  async addPicture(source: InputFile): Promise<string> {
    const name = createUuid();
    await this.copyFile(source, name);
    this.registerPicture({ ...source, name });
    return name;
  }

  getPicture(attachmentName: string): InputFile {
    const picture = this.pictures.get(attachmentName);
    if (!picture)
      throw new Error(
        `draft ${this.id} has no attachmentName ${attachmentName}`,
      );
    return picture;
  }

  getAttachments(objects: Objects): InputFile[] {
    const names = objects.flatMap(({ type, payload }) =>
      type === "image" ? [payload.attachmentName] : [],
    );
    return [...new Set(names)].map((name) => this.getPicture(name));
  }

  /** Null means that nothing is unsaved. Of calls made during a write, only the last is written. */
  storeObjects(objects: Objects | null): Promise<void> {
    this.latestObjects = objects;
    return this.writeQueue.enqueueTask(() =>
      this.latestObjects === objects ? this.writeRecord(objects) : undefined,
    );
  }

  /** Deletes the draft's files unless it has a record. Until now, undo could still need its pictures. */
  async close(): Promise<void> {
    const { files, engine } = this.services;
    await this.writeQueue.waitForQueuedTasks();
    await Promise.all(
      [...this.pictures.values()].map((picture) => engine.closeFile(picture)),
    );
    if (!findDraft(this.id)) await deleteDraft(files, this.id);
  }

  private registerPicture(picture: DraftRecord["pictures"][number]): void {
    const uri = getDraftUri(this.services.files, this.id, picture.name);
    this.pictures.set(picture.name, createInputFile({ ...picture, uri }));
  }

  private async copyFile(source: InputFile, name: string): Promise<void> {
    const { files } = this.services;
    const uri = getDraftUri(files, this.id, name);
    await files.createDirectory(getDraftUri(files, this.id));
    // A copy that failed on a full disk can leave a part behind.
    await files.deleteEntry(uri);
    await files.copyFile(source.uri, uri);
  }

  private async writeRecord(objects: Objects | null): Promise<void> {
    const { files } = this.services;
    if (!objects) {
      await deleteDraftRecord(files, this.id);
      setListedDraft(this.id, null);
      return;
    }
    if (!this.hasDocumentCopy) await this.copyFile(this.file, DOCUMENT_NAME);
    this.hasDocumentCopy = true;
    const record: DraftRecord = {
      id: this.id,
      toolId: this.toolId,
      fileName: this.file.name,
      sizeBytes: this.file.sizeBytes,
      updatedAt: new Date().toISOString(),
      pictures: this.getAttachments(objects).map(
        ({ name, mimeType, sizeBytes }) => ({ name, mimeType, sizeBytes }),
      ),
      objects: [...objects],
    };
    await writeDraftRecord(files, record);
    setListedDraft(this.id, record);
  }
}
