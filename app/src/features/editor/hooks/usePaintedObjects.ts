import { repeatSignature } from "@sheaf/common/signatures/repeatSignature";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { isDrawnOnPage, type EditorObject } from "../model/EditorObject";
import { useEditor, useEditorState } from "../state/Editor";

function isRepeated(object: EditorObject): boolean {
  return object.type === "signature" && object.payload.repeatsOnEveryPage;
}

/** Returns, from bottom to top, a page's own objects and its copies of the initials that repeat on every page. */
export function usePaintedObjects(pageIndex: number): EditorObject[] {
  const { canvas } = useEditor();
  const objects = useEditorState(
    useShallow(({ history }) =>
      history.objects.filter(
        (object) => isRepeated(object) || isDrawnOnPage(object, pageIndex),
      ),
    ),
  );
  return useMemo(
    () =>
      objects.map((object) =>
        object.type === "signature" && object.page !== pageIndex + 1
          ? {
              ...repeatSignature(object, pageIndex, (index) =>
                canvas.getPageSize(index),
              ),
              id: `${object.id}:copy`,
            }
          : object,
      ),
    [objects, pageIndex, canvas],
  );
}
