import type { EditOpOf } from "@sheaf/common/editor/EditOp";
import { getShape } from "@sheaf/common/editor/shapes";
import { getPaperColorQuery } from "@sheaf/common/queries/editorQueries";
import type { ReactElement } from "react";
import { useCachedQuery } from "../hooks/useCachedQuery";
import { ShapeGraphic } from "./ShapeGraphic";

export function WhiteoutGraphic({
  object,
}: {
  object: EditOpOf<"whiteout">;
}): ReactElement {
  const paperColor = useCachedQuery(getPaperColorQuery, {
    pageIndex: object.page - 1,
    rect: object.rect,
  });
  const color = object.payload.color ?? paperColor ?? null;
  return <ShapeGraphic {...getShape({ ...object, payload: { color } })} />;
}
