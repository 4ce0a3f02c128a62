import { BASELINE_RATIO } from "@sheaf/common/text/textStyle";
import {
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

test.each(["031288", "03/12/88", "03 12 88"])(
  "a date typed as %s leaves a comb's printed slashes free",
  (typed) => {
    expect(skipPrintedCells(typed, [2, 5])).toBe("03 12 88");
  },
);
