import { editOpSchema } from "@sheaf/common/editor/EditOp";
import { editorTools } from "@sheaf/common/tools/editor/editorTools";
import * as z from "zod";
import { getDocumentUri } from "../../../services/files/directories";
import type { FileStorage } from "../../../services/files/FileStorage";
import {
  deleteJsonFile,
  readJsonFile,
  writeJsonFile,
} from "../../../services/files/jsonFiles";

const FORMAT_VERSION = 1;
const DRAFTS_PATH = "drafts";
const RECORD_NAME = "draft.json";
export const DOCUMENT_NAME = "document.pdf";

const objectSchema = z.intersection(editOpSchema, z.object({ id: z.string() }));

/** A picture's `name` is both its attachment name and its file name in the draft's directory. */
const pictureSchema = z.object({
  name: z.string().regex(/^[\w-]+$/),
  mimeType: z.string(),
  sizeBytes: z.number(),
});

const recordSchema = z.object({
  toolId: z.enum(editorTools.map(({ id }) => id)).catch("edit"),
  fileName: z.string(),
  sizeBytes: z.number(),
  updatedAt: z.string().catch(""),
  pictures: z.array(pictureSchema).catch([]),
  objects: z
    .array(objectSchema.nullable().catch(null))
    .transform((objects) => objects.filter((object) => object !== null)),
});

/** Unsaved edits. Its directory, named `id`, also holds its own copies of the PDF and the pictures. */
export type DraftRecord = z.infer<typeof recordSchema> & { id: string };

export function getDraftUri(files: FileStorage, ...segments: string[]): string {
  return getDocumentUri(files, [DRAFTS_PATH, ...segments].join("/"));
}

export function writeDraftRecord(
  files: FileStorage,
  { id, ...record }: DraftRecord,
): Promise<void> {
  return writeJsonFile(files, getDraftUri(files, id, RECORD_NAME), {
    formatVersion: FORMAT_VERSION,
    ...record,
  });
}

export function deleteDraftRecord(
  files: FileStorage,
  id: string,
): Promise<void> {
  return deleteJsonFile(files, getDraftUri(files, id, RECORD_NAME));
}

async function readDraftRecord(
  files: FileStorage,
  id: string,
): Promise<DraftRecord | null> {
  const stored = await readJsonFile(files, getDraftUri(files, id, RECORD_NAME));
  if (stored === undefined) {
    // The app was killed after a save, or before the first edit was stored.
    await files.deleteEntry(getDraftUri(files, id));
    return null;
  }
  const record = recordSchema
    .extend({ formatVersion: z.literal(FORMAT_VERSION) })
    .parse(stored);
  const objects = record.objects.filter(
    ({ type, payload }) =>
      type !== "image" ||
      record.pictures.some(({ name }) => name === payload.attachmentName),
  );
  return { ...record, objects, id };
}

/** A draft that cannot be read, such as one of a newer version, is left on disk and omitted. */
export async function readDraftRecords(
  files: FileStorage,
): Promise<DraftRecord[]> {
  const ids = await files.listDirectory(getDraftUri(files));
  const records = await Promise.all(
    ids.map((id) => readDraftRecord(files, id).catch(() => null)),
  );
  return records
    .filter((record) => record !== null)
    .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
}
