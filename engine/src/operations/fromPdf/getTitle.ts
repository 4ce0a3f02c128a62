import { splitFileName } from "@sheaf/common/model/fileNames";
import type { InputInfo } from "@sheaf/common/model/files";
import { sanitizeText } from "../../structure/sanitizeText";

/** The file's name, since a PDF's own title is often that of its template. */
export function getTitle({ name }: InputInfo): string {
  return sanitizeText(splitFileName(name).baseName);
}
