import { renderEditedPageQuery } from "@sheaf/common/queries/editorQueries";
import { useCallback } from "react";
import { useShallow } from "zustand/react/shallow";
import type { PageRenderer } from "../../../common/pageCanvas/LayerImage";
import { listOverwrittenFields } from "../../forms/model/editedValues";
import { listPageTargets } from "../../forms/model/fieldTargets";
import { getPageRemovals } from "../model/pageRemovals";
import { useEditorState } from "../state/Editor";

/** Pages with replaced text, deleted annotations or overwritten fields are rendered without them, which is slower. */
export function usePageRenderers(): (
  pageIndex: number,
) => PageRenderer | undefined {
  const removals = useEditorState(
    useShallow(({ history }) =>
      history.objects.filter(
        ({ type, payload }) =>
          type === "deleteAnnotation" ||
          (type === "text" && payload.replacedArea),
      ),
    ),
  );
  const overwrittenFields = useEditorState(
    useShallow(({ fields, history }) =>
      listOverwrittenFields(fields, history.objects),
    ),
  );
  return useCallback(
    (pageIndex) => {
      const params = getPageRemovals(removals, pageIndex);
      for (const { widget } of listPageTargets(overwrittenFields, pageIndex))
        params.deletedAnnotationIndexes.push(widget.annotationIndex);
      const isEdited = Object.values(params).some((items) => items.length > 0);
      return isEdited ? { query: renderEditedPageQuery, params } : undefined;
    },
    [removals, overwrittenFields],
  );
}
