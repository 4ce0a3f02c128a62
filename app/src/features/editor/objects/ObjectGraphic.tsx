import { getShape } from "@sheaf/common/editor/shapes";
import { getSignatureShape } from "@sheaf/common/signatures/getSignatureShape";
import { memo, type ReactElement } from "react";
import type { EditorObject } from "../model/EditorObject";
import { ImageGraphic } from "./ImageGraphic";
import { ShapeGraphic } from "./ShapeGraphic";
import { TextGraphic } from "./TextGraphic";
import { WhiteoutGraphic } from "./WhiteoutGraphic";

/** Draws an object as SVG elements, in page points. */
export const ObjectGraphic = memo(function ObjectGraphic({
  object,
}: {
  object: EditorObject;
}): ReactElement | null {
  switch (object.type) {
    case "text":
      return <TextGraphic object={object} />;
    case "image":
      return <ImageGraphic object={object} />;
    case "whiteout":
      return <WhiteoutGraphic object={object} />;
    case "ink":
    case "highlight":
    case "check":
      return <ShapeGraphic {...getShape(object)} />;
    case "signature":
      return <ShapeGraphic {...getSignatureShape(object)} />;
    default:
      return null;
  }
});
