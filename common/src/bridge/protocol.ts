import type { Size } from "../geometry/types";
import type { ImageEncoding } from "../images/imageTypes";
import type { FileExtension } from "../mimeTypes";
import type { InputInfo } from "../model/files";
import type { OptionValues, StepProgress } from "../model/job";
import type { ToolId } from "../tools/toolIds";

/** The long-lived worker that holds open PDFs. */
export const DOCUMENT_WORKER = "document";

/** A file that one task may access. The app resolves `id` to a location. */
export interface FileHandle {
  id: string;
  sizeBytes: number;
}

/** Drops an input's other fields, such as its password. */
export function toFileHandle({ id, sizeBytes }: FileHandle): FileHandle {
  return { id, sizeBytes };
}

export interface FileRange {
  fileId: string;
  position: number;
  length: number;
}

/** A range, or a few bytes as a string with one character per byte. */
export type FileSegment = FileRange | string;

export interface OperationRequest {
  toolId: ToolId;
  inputs: InputInfo[];
  attachments: InputInfo[];
  options: OptionValues;
  /** The BCP 47 tag for dates and text that an operation writes. */
  locale: string;
}

export interface OutputProperties {
  extension: FileExtension;
  pageCount?: number;
  /** Replaces the tool's suffix in the output's name: `Notes (1-3).pdf`. */
  label?: string;
  /** The input that the output is named after. Defaults to 0. */
  inputIndex?: number;
}

export interface OperationOutput extends OutputProperties {
  file: FileHandle;
}

export interface OperationResult {
  outputs: OperationOutput[];
  /** Tool-specific JSON for the Result screen. It is stored, so it holds no secret. */
  report: unknown;
}

export interface QueryRequest {
  queryName: string;
  file: InputInfo;
  attachments: InputInfo[];
  params: unknown;
}

export interface ArchiveRequest {
  entries: { name: string; file: FileHandle }[];
}

/** A paper size and its uniform margin, in points. */
export interface PrintLayout extends Size {
  margin: number;
}

/** What the app calls on the engine page. */
export interface EngineMethods {
  /** Starts a worker ahead of its first use, and resolves when it is ready. */
  prepareWorker(params: { workerName: string }): void;
  runOperation(
    params: OperationRequest & { workerName: string },
  ): OperationResult;
  runQuery(params: QueryRequest & { workerName: string }): unknown;
  createArchive(params: ArchiveRequest): FileHandle;
  cancelTask(params: null): void;
  closeFile(params: { fileId: string }): void;
}

/** What the engine page calls on the app. */
export interface HostMethods {
  reportReady(params: { userAgent: string }): void;
  reportProgress(params: StepProgress): void;
  openAsset(params: { assetName: string }): FileHandle;
  /** Returns null unless the web view can read a file:// URL itself. */
  getFileUrl(params: { fileId: string }): string | null;
  readChunk(params: FileRange): { base64: string };
  createFile(params: { extension: FileExtension; base64: string }): {
    fileId: string;
  };
  /** Appends to one file are written in call order, so a caller need not wait between them. */
  appendChunk(params: { fileId: string; base64: string }): void;
  /** Appends parts of other files, so that those bytes do not cross the bridge. */
  appendSegments(params: { fileId: string; segments: FileSegment[] }): void;
  /** Copies a file natively, so that its bytes do not cross the bridge. */
  copyFile(params: { file: FileHandle; extension: FileExtension }): FileHandle;
  /** Re-encodes a picture upright with the system's codecs: HEIC in, WEBP out. */
  convertImage(params: ImageEncoding & { file: FileHandle }): FileHandle;
  /** Lays out a sanitized HTML file as a PDF with the system's print engine. */
  printHtml(params: { file: FileHandle; layout: PrintLayout }): FileHandle;
}
