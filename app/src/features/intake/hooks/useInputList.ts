import { toToolError } from "@sheaf/common/errors/ToolError";
import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useServices } from "../../../app/ServicesContext";
import { useAsyncAction } from "../../../common/hooks/useAsyncAction";
import type {
  FilePicker,
  PickedFile,
} from "../../../services/pickers/FilePicker";
import type { FileSource } from "../services/importSource";
import {
  InputList,
  type InputListRules,
  type InputListState,
} from "../services/InputList";

export type PickerKind = "documents" | "photos" | "camera";

export interface InputSelection extends InputListState {
  list: InputList;
  pickFiles(kind: PickerKind): void;
}

/** A greyed-out .doc or .xls would explain nothing, whereas intake offers the tool that converts it. */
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

/** Owns a screen's files, and deletes their copies when it unmounts. */
export function useInputList(
  rules: InputListRules,
  initialSources?: readonly FileSource[],
): InputSelection {
  const { intake, picker } = useServices();
  const [list] = useState(() => new InputList(intake, rules));

  useEffect(() => {
    void list.addSources(initialSources ?? []);
    return () => list.dispose();
  }, [list, initialSources]);

  const pickAction = useAsyncAction(async (kind: PickerKind) => {
    try {
      await list.addSources(await openPicker(picker, kind, rules));
    } catch (error) {
      list.addFailure({
        fileName: "",
        error: toToolError(error, "FILE_UNREADABLE"),
      });
    }
  });

  return { ...useStore(list.store), list, pickFiles: pickAction.run };
}
