import { createCenteredRect } from "@sheaf/common/geometry/createRect";
import { findCheckBoxQuery } from "@sheaf/common/queries/editorQueries";
import type { ReactElement } from "react";
import type { PagePoint } from "../../../common/pageCanvas/canvasLayout";
import { CheckControls } from "../controls/CheckControls";
import { useToolStyle } from "../controls/useToolStyle";
import { clampRectToPage } from "../model/objectGeometry";
import { markBox } from "../state/checkMarks";
import type { Editor } from "../state/Editor";
import { getSizeFactor } from "../state/toolStyles";
import type { EditorTool } from "./EditorTool";

/** The side of a mark with no box to fit, in points. */
const FREE_MARK_SIDE = 14;

async function placeMark(
  editor: Editor,
  { pageIndex, ...point }: PagePoint,
): Promise<void> {
  const box = await editor.queries.fetchResult(findCheckBoxQuery, {
    pageIndex,
    point,
  });
  const pageSize = editor.canvas.getPageSize(pageIndex);
  const side = FREE_MARK_SIDE * getSizeFactor(pageSize);
  markBox(
    editor,
    pageIndex,
    box ?? clampRectToPage(createCenteredRect(point, side, side), pageSize),
  );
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
