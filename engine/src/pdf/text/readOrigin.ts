import { transformPoint } from "@sheaf/common/geometry/matrix";
import { getPdfToDisplayMatrix } from "@sheaf/common/geometry/pageTransform";
import type { Point } from "@sheaf/common/geometry/types";
import { memoize } from "../../memoization/memoize";
import { readOutputs } from "../readOutputs";
import type { TextPage } from "./TextPage";

export const getDisplayMatrix = memoize(({ geometry }: TextPage) =>
  getPdfToDisplayMatrix(geometry),
);

/** Returns where a character's baseline starts, in displayed points. */
export function readOrigin(textPage: TextPage, characterIndex: number): Point {
  const { runtime, pointer } = textPage;
  const [x = 0, y = 0] = readOutputs(runtime, "f64", 2, (getPointer) =>
    runtime.fn.FPDFText_GetCharOrigin(
      pointer,
      characterIndex,
      getPointer(0),
      getPointer(1),
    ),
  );
  return transformPoint({ x, y }, getDisplayMatrix(textPage));
}
