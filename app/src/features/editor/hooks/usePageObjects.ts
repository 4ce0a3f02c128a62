import { useShallow } from "zustand/react/shallow";
import { isDrawnOnPage, type DrawnObject } from "../model/EditorObject";
import { useEditorState } from "../state/Editor";

export function usePageObjects(pageIndex: number): DrawnObject[] {
  return useEditorState(
    useShallow(({ history }) =>
      history.objects.filter((object) => isDrawnOnPage(object, pageIndex)),
    ),
  );
}
