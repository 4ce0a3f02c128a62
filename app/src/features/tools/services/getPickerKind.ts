import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import type { ToolDefinition } from "@sheaf/common/tools/ToolDefinition";
import type { PickerKind } from "../../intake/services/openPicker";

/** Returns the picker in which users expect to find the tool's inputs. */
export function getPickerKind({ inputTypes }: ToolDefinition): PickerKind {
  const takesOnlyPhotos =
    inputTypes.includes(MIME_TYPES.jpg) &&
    inputTypes.every((type) => type.startsWith("image/"));
  return takesOnlyPhotos ? "photos" : "documents";
}
