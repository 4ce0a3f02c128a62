import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import { strFromU8 } from "fflate";
import type { EncodedPicture } from "../../structure/DocumentModel";

export function toBase64(bytes: Uint8Array): string {
  return btoa(strFromU8(bytes, true));
}

export function toDataUrl({ bytes, extension }: EncodedPicture): string {
  return `data:${MIME_TYPES[extension]};base64,${toBase64(bytes)}`;
}
