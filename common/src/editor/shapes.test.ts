import { getBoundingRect } from "../geometry/rects";
import { CHECK_MARKS, editOpSchema } from "./EditOp";
import { getPathPolylines } from "./parsePath";
import { getShape } from "./shapes";

const RECT = { x: 10, y: 20, w: 100, h: 40 };
const DIAGONAL = [
  { x: 110, y: 60 },
  { x: 10, y: 20 },
];

function getPolylines(type, payload) {
  return getPathPolylines(
    getShape(editOpSchema.parse({ type, page: 1, rect: RECT, payload })).path,
  );
}

test.each(["line", "rectangle", "ellipse"])(
  "the %s spans a drag made in any direction",
  (shape) => {
    expect(
      getBoundingRect(getPolylines("ink", { shape, points: DIAGONAL }).flat()),
    ).toEqual(RECT);
  },
);

test("an arrow's head is at the end of the drag", () => {
  const [, head] = getPolylines("ink", { shape: "arrow", points: DIAGONAL });

  expect(head[1]).toEqual(DIAGONAL[1]);
});

test("a freehand stroke rounds its corners", () => {
  const corner = { x: 10, y: 60 };
  const [points] = getPolylines("ink", {
    points: [DIAGONAL[0], corner, DIAGONAL[1]],
  });

  expect(
    Math.min(
      ...points.map(({ x, y }) => Math.hypot(x - corner.x, y - corner.y)),
    ),
  ).toBeGreaterThan(5);
});

test("a single pen point has a length, so that it is drawn as a dot", () => {
  expect(
    getBoundingRect(getPolylines("ink", { points: [DIAGONAL[0]] }).flat()).w,
  ).toBeGreaterThan(0);
});

test.each(CHECK_MARKS)(
  "the %s is centred in its rectangle without stretching",
  (mark) => {
    const { x, w } = getBoundingRect(getPolylines("check", { mark }).flat());

    expect(x + w / 2).toBeCloseTo(60);
    expect(w).toBeLessThan(RECT.h);
  },
);

test("an underline lies along the bottom of each line", () => {
  const lineRects = [RECT, { ...RECT, y: 70 }];
  const rules = getPolylines("highlight", {
    style: "underline",
    lineRects,
  }).map(getBoundingRect);

  expect(rules.map(({ y, h }) => y + h)).toEqual([60, 110]);
});
