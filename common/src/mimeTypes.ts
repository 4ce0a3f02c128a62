/** MIME types by file extension. */
export const MIME_TYPES = {
  pdf: "application/pdf",
  zip: "application/zip",
  jpg: "image/jpeg",
  png: "image/png",
  webp: "image/webp",
  gif: "image/gif",
  bmp: "image/bmp",
  tiff: "image/tiff",
  heic: "image/heic",
  heif: "image/heif",
  avif: "image/avif",
  svg: "image/svg+xml",
  txt: "text/plain",
  md: "text/markdown",
  html: "text/html",
  csv: "text/csv",
  json: "application/json",
  xml: "application/xml",
  doc: "application/msword",
  xls: "application/vnd.ms-excel",
  ppt: "application/vnd.ms-powerpoint",
  docx: "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  pptx: "application/vnd.openxmlformats-officedocument.presentationml.presentation",
  bin: "application/octet-stream",
} as const;

export type FileExtension = keyof typeof MIME_TYPES;

export const ANY_MIME_TYPE = "*/*";

export function findFileExtension(mimeType: string): FileExtension | undefined {
  const extensions = Object.keys(MIME_TYPES) as FileExtension[];
  return extensions.find((extension) => MIME_TYPES[extension] === mimeType);
}

export function isAcceptedType(
  mimeType: string,
  acceptedTypes: readonly string[],
): boolean {
  return (
    acceptedTypes.includes(ANY_MIME_TYPE) || acceptedTypes.includes(mimeType)
  );
}
