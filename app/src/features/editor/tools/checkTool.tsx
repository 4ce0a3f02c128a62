import { createCenteredRect } from "@sheaf/common/geometry/createRect";
import { containsPoint, getRectCenter } from "@sheaf/common/geometry/rects";
import { findCheckBoxQuery } from "@sheaf/common/queries/editorQueries";
import type { ReactElement } from "react";
import { playHaptic } from "../../../common/haptics";
import type { PagePoint } from "../../../common/pageCanvas/canvasLayout";
import { CheckControls } from "../controls/CheckControls";
import { useToolStyle } from "../controls/useToolStyle";
import { createObject } from "../model/EditorObject";
import { clampRectToPage } from "../model/objectGeometry";
import {
  changeObjects,
  getObjects,
  selectObject,
  setSelection,
} from "../state/actions";
import type { Editor } from "../state/Editor";
import { getSizeFactor, useToolStylesStore } from "../state/toolStyles";
import type { EditorTool } from "./EditorTool";

/** The side of a mark with no box to fit, in points. */
const FREE_MARK_SIDE = 14;

async function placeMark(
  editor: Editor,
  { pageIndex, ...point }: PagePoint,
): Promise<void> {
  const page = pageIndex + 1;
  const box = await editor.queries.fetchResult(findCheckBoxQuery, {
    pageIndex,
    point,
  });
  const markInBox = getObjects(editor).find(
    (object) =>
      box &&
      object.type === "check" &&
      object.page === page &&
      containsPoint(box, getRectCenter(object.rect)),
  );
  if (markInBox) return selectObject(editor, markInBox);

  const pageSize = editor.canvas.getPageSize(pageIndex);
  const side = FREE_MARK_SIDE * getSizeFactor(pageSize);
  const rect =
    box ?? clampRectToPage(createCenteredRect(point, side, side), pageSize);
  const payload = useToolStylesStore.getState().check;
  changeObjects(editor, {
    upserts: [createObject({ type: "check", page, rect, payload })],
  });
  setSelection(editor, null);
  playHaptic("tick");
}

function CheckBar(): ReactElement {
  return <CheckControls {...useToolStyle("check")} />;
}

export const checkTool: EditorTool = {
  id: "check",
  icon: "check",
  Bar: CheckBar,
  onTap: placeMark,
};
