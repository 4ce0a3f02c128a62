import { BASELINE_RATIO } from "@sheaf/common/text/textStyle";
import {
  createReplacement,
  createTextOnRule,
  restyleText,
  skipPrintedCells,
} from "./textPlacement";

const STYLE = { fontSize: 12 };
const RULE = { x: 100, y: 200, width: 300 };
const TAP = { pageIndex: 0, x: 250, y: 195 };

const getBaseline = ({ rect, payload }) =>
  rect.y + payload.fontSize * BASELINE_RATIO;

test("a second text on one rule starts at the tap instead of over the first", () => {
  const first = createTextOnRule(TAP, STYLE, RULE, []);

  const second = createTextOnRule(TAP, STYLE, RULE, [first.rect]);

  expect([first.rect.x, second.rect.x]).toEqual([103, 244]);
});

test("larger text stays on its rule", () => {
  const text = createTextOnRule(TAP, STYLE, RULE, []);

  expect(getBaseline(restyleText(text, { fontSize: 20 }))).toBeCloseTo(
    getBaseline(text),
  );
});

describe("a replacement", () => {
  /** The printed line spans 100 to 300, and is `width` wide in the substitute font. */
  const replaceLine = (width) =>
    createReplacement(0, {
      text: "Printed line",
      fontSize: 10,
      align: "right",
      rect: { x: 300 - width, y: 50, w: width, h: 12 },
      replacedRect: { x: 100, y: 50, w: 200, h: 12 },
    });

  test("in a wider font shrinks to the printed width", () => {
    expect(replaceLine(250)).toMatchObject({
      rect: { x: expect.closeTo(100), w: 200 },
      payload: { fontSize: 8 },
    });
  });

  test("keeps its baseline when it shrinks", () => {
    expect(getBaseline(replaceLine(250))).toBeCloseTo(50 + 10 * BASELINE_RATIO);
  });

  test("keeps its size if it is only slightly wider", () => {
    expect(replaceLine(205).payload.fontSize).toBe(10);
  });
});

test.each(["031288", "03/12/88", "03 12 88"])(
  "a date typed as %s leaves a comb's printed slashes free",
  (typed) => {
    expect(skipPrintedCells(typed, [2, 5])).toBe("03 12 88");
  },
);
