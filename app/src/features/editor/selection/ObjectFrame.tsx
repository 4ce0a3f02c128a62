import type { ReactElement } from "react";
import type { EditorObject } from "../model/EditorObject";
import { getRotation } from "../model/objectGeometry";
import { DraggedObject } from "./DraggedObject";
import { Outline } from "./Outline";

/** The outline of the selected object or of the white-out being drawn. */
export function ObjectFrame({
  object,
}: {
  object: EditorObject | undefined;
}): ReactElement {
  return (
    <>
      {object && <DraggedObject object={object} />}
      <Outline
        variant="selected"
        getFrame={(edit) => {
          "worklet";
          const framed = edit?.object ?? object;
          if (
            !framed ||
            (framed.id !== object?.id && framed.type !== "whiteout")
          )
            return null;
          return {
            page: framed.page,
            rect: framed.rect,
            rotation: getRotation(framed),
          };
        }}
      />
    </>
  );
}
