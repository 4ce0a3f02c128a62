import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import type { IconName } from "../components/Icon";

const DISPLAYABLE_TYPES: readonly string[] = [
  MIME_TYPES.jpg,
  MIME_TYPES.png,
  MIME_TYPES.webp,
  MIME_TYPES.gif,
  MIME_TYPES.heic,
  MIME_TYPES.heif,
  MIME_TYPES.avif,
];

const FILE_ICONS: Record<string, IconName> = {
  [MIME_TYPES.zip]: "folder-zip-outline",
  [MIME_TYPES.docx]: "file-word-outline",
  [MIME_TYPES.xlsx]: "file-excel-outline",
  [MIME_TYPES.pptx]: "file-powerpoint-outline",
  [MIME_TYPES.csv]: "file-table-outline",
  [MIME_TYPES.html]: "file-code-outline",
  [MIME_TYPES.xml]: "file-code-outline",
  [MIME_TYPES.json]: "code-json",
  [MIME_TYPES.md]: "language-markdown-outline",
  [MIME_TYPES.svg]: "svg",
  [MIME_TYPES.tiff]: "file-image-outline",
};

/** Returns whether expo-image decodes `mimeType` on both platforms. */
export function isDisplayableImage(mimeType: string): boolean {
  return DISPLAYABLE_TYPES.includes(mimeType);
}

export function getFileIcon(mimeType: string): IconName {
  return FILE_ICONS[mimeType] ?? "file-document-outline";
}
