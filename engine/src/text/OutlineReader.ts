import type { Point } from "@sheaf/common/geometry/types";
import { createFunctionPointer, type HarfBuzz } from "./harfbuzz";

/** A point on the outline, or the control point of a quadratic curve. */
export interface OutlinePoint extends Point {
  isOnCurve: boolean;
}

/** A closed contour that starts and ends on the curve. */
export type Contour = OutlinePoint[];

/** Reads TrueType outlines, which have no cubic curves. */
export class OutlineReader {
  private readonly drawFunctions: number;
  private contours: Contour[] = [];

  constructor(private readonly harfBuzz: HarfBuzz) {
    this.drawFunctions = harfBuzz.hb_draw_funcs_create();
    this.setCallback("move", 2, (x, y) => {
      this.contours.push([{ x, y, isOnCurve: true }]);
    });
    this.setCallback("line", 2, (x, y) => {
      this.contours.at(-1)?.push({ x, y, isOnCurve: true });
    });
    this.setCallback("quadratic", 4, (controlX, controlY, x, y) => {
      this.contours
        .at(-1)
        ?.push(
          { x: controlX, y: controlY, isOnCurve: false },
          { x, y, isOnCurve: true },
        );
    });
  }

  readContours(fontPointer: number, glyphId: number): Contour[] {
    this.contours = [];
    this.harfBuzz.hb_font_draw_glyph(
      fontPointer,
      glyphId,
      this.drawFunctions,
      0,
    );
    return this.contours;
  }

  /** HarfBuzz passes three pointers before the coordinates and one after them. */
  private setCallback(
    command: "move" | "line" | "quadratic",
    coordinateCount: number,
    callback: (...coordinates: number[]) => void,
  ): void {
    const pointer = createFunctionPointer(
      this.harfBuzz,
      [
        "i32",
        "i32",
        "i32",
        ...Array<"f32">(coordinateCount).fill("f32"),
        "i32",
      ],
      (_functions, _data, _state, ...coordinates) => callback(...coordinates),
    );
    this.harfBuzz[`hb_draw_funcs_set_${command}_to_func`](
      this.drawFunctions,
      pointer,
      0,
      0,
    );
  }
}
