import { interpolatePoints } from "@sheaf/common/geometry/points";
import type { Point } from "@sheaf/common/geometry/types";
import { LIGHT_PALETTE } from "../../../app/theme/palettes";
import {
  UNPLACED,
  type Drawing,
  type Stroke,
} from "../gestures/createDrawingHandler";
import { createObject, withPayload } from "../model/EditorObject";
import {
  getDistanceToAnnotation,
  getDistanceToObject,
} from "../model/hitTesting";
import { TOUCH_METRICS } from "../model/touchMetrics";
import { changeObjects, getObjects } from "../state/actions";
import {
  createAnnotationDeletion,
  listAnnotations,
} from "../state/annotations";
import type { Editor } from "../state/Editor";

/** Adds points until none are more than `spacing` apart, so that a fast swipe skips nothing. */
function subdivideStroke(points: readonly Point[], spacing: number): Point[] {
  return points.flatMap((start, index) => {
    const end = points[index + 1] ?? start;
    const count = Math.max(
      1,
      Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / spacing),
    );
    return Array.from({ length: count }, (_, step) =>
      interpolatePoints(start, end, step / count),
    );
  });
}

async function eraseStrokes(editor: Editor, trail: Stroke): Promise<void> {
  const { pageIndex } = trail;
  const radius = TOUCH_METRICS.eraserRadius / trail.scale;
  const points = subdivideStroke(trail.points, radius);
  const strokes = getObjects(editor).filter(
    ({ type, page }) => type === "ink" && page === pageIndex + 1,
  );
  const annotations = (await listAnnotations(editor, pageIndex)).filter(
    ({ kind }) => kind === "ink",
  );
  changeObjects(editor, {
    removedIds: strokes
      .filter((stroke) =>
        points.some((point) => getDistanceToObject(stroke, point) <= radius),
      )
      .map(({ id }) => id),
    upserts: annotations
      .filter((annotation) =>
        points.some(
          (point) => getDistanceToAnnotation(annotation, point) <= radius,
        ),
      )
      .map((annotation) => createAnnotationDeletion(pageIndex, annotation)),
  });
}

/** Leaves a grey trail under the finger, and then removes each whole pen stroke that it crosses. */
export function createEraserDrawing(editor: Editor): Drawing {
  const template = createObject({
    ...UNPLACED,
    type: "highlight",
    payload: { color: LIGHT_PALETTE.paperLine },
  });
  return {
    template,
    buildObject: ({ pageIndex, scale, points }) => {
      "worklet";
      const strokeWidth = (2 * TOUCH_METRICS.eraserRadius) / scale;
      return withPayload<"highlight">(
        { ...template, page: pageIndex + 1 },
        { points, strokeWidth },
      );
    },
    onFinish: (_, trail) => eraseStrokes(editor, trail),
  };
}
