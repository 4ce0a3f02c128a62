import type { EditOpOf } from "@sheaf/common/editor/EditOp";
import { layoutTextQuery } from "@sheaf/common/queries/editorQueries";
import type { ReactElement } from "react";
import { Path } from "react-native-svg";
import { useCachedQuery } from "../hooks/useCachedQuery";
import { getLayoutParams } from "../text/fitTextBox";

/** Draws the glyphs of the layout that the engine also saves. */
export function TextGraphic({
  object,
}: {
  object: EditOpOf<"text">;
}): ReactElement | null {
  const layout = useCachedQuery(layoutTextQuery, getLayoutParams(object));
  if (!layout?.path) return null;
  const { x, y } = object.rect;
  return (
    <Path
      d={layout.path}
      fill={object.payload.color}
      transform={`translate(${x} ${y})`}
    />
  );
}
