import { memoize } from "../../memoization/memoize";
import {
  filterLeafObjects,
  GRAPHIC_OBJECTS,
  type PageObject,
} from "../pageObjects";
import type { TextPage } from "../text/TextPage";

interface PaintedObjects {
  graphics: PageObject[];
  /** Each object's index in `listLeafObjects`, text included, by address. A bigint key is several times slower. */
  paintOrder: Map<number, number>;
}

/** Traverses a page only once, since a browser writes every letter as an object of its own. */
export const getPaintedObjects = memoize(
  ({ runtime, page }: TextPage): PaintedObjects => {
    const paintOrder = new Map<number, number>();
    const graphics = filterLeafObjects(
      { runtime, pointer: page },
      (type, pointer) => {
        paintOrder.set(Number(pointer), paintOrder.size);
        return GRAPHIC_OBJECTS.includes(type);
      },
    );
    return { graphics, paintOrder };
  },
);
