import type { EditOp } from "@sheaf/common/editor/EditOp";
import type { RenderEditedPageParams } from "@sheaf/common/queries/editorQueries";

type PageRemovals = Pick<
  RenderEditedPageParams,
  "deletedAnnotationIndexes" | "replacedRects"
>;

/** Returns what the engine must leave out when it renders the page. */
export function getPageRemovals(
  editOps: readonly EditOp[],
  pageIndex: number,
): PageRemovals {
  const page = pageIndex + 1;
  return {
    deletedAnnotationIndexes: editOps.flatMap((editOp) =>
      editOp.type === "deleteAnnotation" && editOp.page === page
        ? [editOp.payload.annotationIndex]
        : [],
    ),
    replacedRects: editOps.flatMap(({ type, payload }) =>
      type === "text" && payload.replacedArea?.page === page
        ? [payload.replacedArea.rect]
        : [],
    ),
  };
}
