import { findFileExtension, MIME_TYPES } from "@sheaf/common/mimeTypes";
import { FILE_TYPE_COLORS } from "../../app/theme/palettes";

const DISPLAYABLE_TYPES: readonly string[] = [
  MIME_TYPES.jpg,
  MIME_TYPES.png,
  MIME_TYPES.webp,
  MIME_TYPES.gif,
  MIME_TYPES.heic,
  MIME_TYPES.heif,
  MIME_TYPES.avif,
];

const COLORS_BY_MIME_TYPE: Record<string, string> = {
  [MIME_TYPES.pdf]: FILE_TYPE_COLORS.pdf,
  [MIME_TYPES.docx]: FILE_TYPE_COLORS.document,
  [MIME_TYPES.xlsx]: FILE_TYPE_COLORS.spreadsheet,
  [MIME_TYPES.csv]: FILE_TYPE_COLORS.spreadsheet,
  [MIME_TYPES.pptx]: FILE_TYPE_COLORS.presentation,
};

/** Returns whether expo-image decodes `mimeType` on both platforms. */
export function isDisplayableImage(mimeType: string): boolean {
  return DISPLAYABLE_TYPES.includes(mimeType);
}

export function getFileTypeColor(mimeType: string): string {
  return COLORS_BY_MIME_TYPE[mimeType] ?? FILE_TYPE_COLORS.other;
}

export function getFileTypeLabel(mimeType: string): string {
  return findFileExtension(mimeType)?.toUpperCase() ?? "···";
}
