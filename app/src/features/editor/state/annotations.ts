import { findNearest } from "@sheaf/common/geometry/findNearest";
import {
  listMarkupAnnotationsQuery,
  type MarkupAnnotation,
} from "@sheaf/common/queries/editorQueries";
import type { PagePoint } from "../../../common/pageCanvas/canvasLayout";
import { createObject, type EditorObject } from "../model/EditorObject";
import { getDistanceToAnnotation } from "../model/hitTesting";
import { getPageRemovals } from "../model/pageRemovals";
import { TOUCH_METRICS } from "../model/touchMetrics";
import { getObjects, setSelection } from "./actions";
import type { Editor } from "./Editor";

/** Returns the file's own highlights and pen strokes that are still on the page. */
export async function listAnnotations(
  editor: Editor,
  pageIndex: number,
): Promise<MarkupAnnotation[]> {
  const annotations = await editor.queries.fetchResult(
    listMarkupAnnotationsQuery,
    { pageIndex },
  );
  const { deletedAnnotationIndexes } = getPageRemovals(
    getObjects(editor),
    pageIndex,
  );
  return annotations.filter(
    ({ annotationIndex }) =>
      !deletedAnnotationIndexes.includes(annotationIndex),
  );
}

/** Resolves with whether there was one. */
export async function selectAnnotationAt(
  editor: Editor,
  tap: PagePoint,
): Promise<boolean> {
  const { pageIndex } = tap;
  const annotation = findNearest(
    await listAnnotations(editor, pageIndex),
    (candidate) => getDistanceToAnnotation(candidate, tap),
    TOUCH_METRICS.annotationTolerance /
      editor.canvas.getPlacement(pageIndex).scale,
  );
  if (annotation)
    setSelection(editor, { kind: "annotation", annotation, pageIndex });
  return annotation !== null;
}

export function createAnnotationDeletion(
  pageIndex: number,
  { annotationIndex, rect }: MarkupAnnotation,
): EditorObject {
  return createObject({
    type: "deleteAnnotation",
    page: pageIndex + 1,
    rect,
    payload: { annotationIndex },
  });
}
