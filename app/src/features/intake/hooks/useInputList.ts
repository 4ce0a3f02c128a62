import { toToolError } from "@sheaf/common/errors/ToolError";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useServices } from "../../../app/ServicesContext";
import { useAsyncAction } from "../../../common/hooks/useAsyncAction";
import type { FileSource } from "../services/importSource";
import {
  InputList,
  type InputListRules,
  type InputListState,
} from "../services/InputList";
import { openPicker, type PickerKind } from "../services/openPicker";

export interface InputSelection extends InputListState {
  list: InputList;
  pickFiles(kind: PickerKind): void;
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
