import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import type { InputInfo } from "@sheaf/common/model/files";
import { fileTypeFromBuffer } from "file-type";
import mime from "mime";
import { getFileBytes } from "../worker/fileCache";
import type { TaskContext } from "../worker/TaskContext";

const SAMPLE_BYTES = 64 * 1024;
const COMPOUND_FILE_TYPE = "application/x-cfb";
const ANIMATED_PNG_TYPE = "image/apng";
/** ZIP and TIFF: the directory that identifies the file can be anywhere in it. */
const CONTAINER_SIGNATURES = ["PK\u0003\u0004", "II*\0", "MM\0*"];
const UTF16_BYTE_ORDER_MARK = /^(\xff\xfe|\xfe\xff)/;
// A damaged PDF can have unrelated bytes before its header, or no header.
const PDF_SYNTAX = /%PDF-\d|\d+ \d+ obj\s*<</;
const TEXT_TYPE = /^text\/|[/+](json|xml)$/;

/** Trusts a file's content, and its extension only where the content is ambiguous. */
export async function detectMimeType(
  file: InputInfo,
  _params: null,
  context: TaskContext,
): Promise<string> {
  const sample = await context.readFile(file, SAMPLE_BYTES);
  const sampleText = new TextDecoder("latin1").decode(sample);
  const extensionType = mime.getType(file.name) ?? MIME_TYPES.bin;

  const content = CONTAINER_SIGNATURES.some((signature) =>
    sampleText.startsWith(signature),
  )
    ? await getFileBytes(file, context)
    : sample;
  const contentType = (await fileTypeFromBuffer(content))?.mime;
  if (contentType === MIME_TYPES.pdf) return contentType;
  if (contentType === ANIMATED_PNG_TYPE) return MIME_TYPES.png;
  if (contentType === COMPOUND_FILE_TYPE && extensionType !== MIME_TYPES.pdf)
    return extensionType;

  const isText = !sample.includes(0) || UTF16_BYTE_ORDER_MARK.test(sampleText);
  if (TEXT_TYPE.test(extensionType) && (isText || !contentType))
    return extensionType;
  if (!contentType && PDF_SYNTAX.test(sampleText)) return MIME_TYPES.pdf;
  return contentType ?? (isText ? MIME_TYPES.txt : MIME_TYPES.bin);
}
