import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import type {
  FilePicker,
  PickedFile,
} from "../../../services/pickers/FilePicker";
import type { InputListRules } from "../services/InputList";

export type PickerKind = "documents" | "photos" | "camera";

/** A disabled .doc or .xls would explain nothing, whereas intake offers the tool that converts it. */
function addLegacyOfficeTypes(inputTypes: readonly string[]): string[] {
  return [
    ...inputTypes,
    ...(inputTypes.includes(MIME_TYPES.docx) ? [MIME_TYPES.doc] : []),
    ...(inputTypes.includes(MIME_TYPES.xlsx) ? [MIME_TYPES.xls] : []),
  ];
}

export function openPicker(
  picker: FilePicker,
  kind: PickerKind,
  { inputTypes, maxInputs }: Pick<InputListRules, "inputTypes" | "maxInputs">,
): Promise<PickedFile[]> {
  if (kind === "camera") return picker.takePhoto();
  return kind === "photos"
    ? picker.pickPhotos(maxInputs)
    : picker.pickDocuments(addLegacyOfficeTypes(inputTypes), maxInputs);
}
