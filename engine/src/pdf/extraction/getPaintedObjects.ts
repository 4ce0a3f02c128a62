import type { Ptr } from "@embedpdf/engine-runtime";
import { memoize } from "../../memoization/memoize";
import {
  filterLeafObjects,
  GRAPHIC_OBJECTS,
  type PageObject,
} from "../pageObjects";
import type { TextPage } from "../text/TextPage";

interface PaintedObjects {
  graphics: PageObject[];
  /** Each object's index in `listLeafObjects`, text included. */
  paintOrder: Map<Ptr, number>;
}

/** Traverses a page only once, since a browser writes every letter as an object of its own. */
export const getPaintedObjects = memoize(
  ({ runtime, page }: TextPage): PaintedObjects => {
    const paintOrder = new Map<Ptr, number>();
    const graphics = filterLeafObjects(
      { runtime, pointer: page },
      (type, pointer) => {
        paintOrder.set(pointer, paintOrder.size);
        return GRAPHIC_OBJECTS.includes(type);
      },
    );
    return { graphics, paintOrder };
  },
);
