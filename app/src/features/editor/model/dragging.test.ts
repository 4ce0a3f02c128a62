import { rotatePoint } from "@sheaf/common/geometry/points";
import { getRectCenter, getRectCorners } from "@sheaf/common/geometry/rects";
import fc from "fast-check";
import { applyDrag } from "./dragging";
import { createObject } from "./EditorObject";
import { findDragAction, getHandles } from "./handles";
import { getObjectBounds } from "./objectGeometry";

const PAGE_SIZE = { width: 600, height: 800 };
const RECT = { x: 100, y: 100, w: 120, h: 60 };
const MOVE = { kind: "move" };
const RESIZE_BOTTOM_RIGHT = { kind: "resize", side: { x: 1, y: 1 } };

const createTestObject = (type, payload = {}, rect = RECT) =>
  createObject({ type, page: 1, rect, payload });
const createImage = (rotation) =>
  createTestObject("image", { attachmentName: "a", rotation });
const ARROW = createTestObject("ink", {
  shape: "arrow",
  points: [
    { x: 100, y: 100 },
    { x: 220, y: 160 },
  ],
});

function dragBy(
  object,
  action,
  { x, y },
  { start = { x: 0, y: 0 }, targets = [] } = {},
) {
  const current = { x: start.x + x, y: start.y + y };
  return applyDrag(
    {
      object,
      start,
      current,
      snap: { targets, pageSize: PAGE_SIZE, tolerance: 6 },
    },
    action,
  );
}

test("no drag of any handle puts an object off the page", () => {
  const objects = [
    createTestObject("check"),
    createTestObject("text", { text: "a" }),
    createImage(30),
    ARROW,
  ];
  const offset = fc.integer({ min: -2000, max: 2000 });
  fc.assert(
    fc.property(
      fc.constantFrom(...objects),
      fc.record({ x: offset, y: offset }),
      (object, distance) => {
        for (const action of [
          MOVE,
          ...getHandles(object, 1).map((handle) => handle.action),
        ]) {
          const { x, y, w, h } = getObjectBounds(
            dragBy(object, action, distance).object,
          );

          expect(Math.min(x, y, 600 - x - w, 800 - y - h)).toBeGreaterThan(
            -0.001,
          );
        }
      },
    ),
  );
});

test("a touch anywhere on a small object moves it and never resizes it", () => {
  const side = fc.integer({ min: 2, max: 47 });
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 400 }),
      side,
      fraction,
      fraction,
      (w, h, alongX, alongY) => {
        const whiteout = createTestObject("whiteout", {}, { x: 0, y: 0, w, h });

        expect(
          findDragAction(whiteout, { x: w * alongX, y: h * alongY }, 1),
        ).toEqual(MOVE);
      },
    ),
  );
});

test("an edge within the tolerance snaps to another object, with a guide through both", () => {
  const targets = [{ x: 55, y: 500, w: 10, h: 10 }];

  const { object, guides } = dragBy(
    createTestObject("check"),
    MOVE,
    { x: -40, y: 0 },
    { targets },
  );

  expect(object.rect.x).toBe(55);
  expect(guides).toEqual({
    vertical: { x: 55, y: 100, w: 0, h: 410 },
    horizontal: null,
  });
});

test("an edge beyond the tolerance does not snap", () => {
  const targets = [{ x: 53, y: 500, w: 0, h: 10 }];

  expect(
    dragBy(createTestObject("check"), MOVE, { x: -40, y: 0 }, { targets })
      .object.rect.x,
  ).toBe(60);
});

test("the centre of an object snaps to the centre of the page", () => {
  const { object } = dragBy(createTestObject("check"), MOVE, {
    x: 143,
    y: 266,
  });

  expect(getRectCenter(object.rect)).toEqual({ x: 300, y: 400 });
});

test("resizing a rotated picture keeps its aspect ratio and its opposite corner", () => {
  const getTopLeft = ({ rect }) =>
    rotatePoint(getRectCorners(rect)[0], getRectCenter(rect), 30);
  const image = createImage(30);

  const { object } = dragBy(image, RESIZE_BOTTOM_RIGHT, { x: 40, y: 70 });

  expect(object.rect.w).toBeGreaterThan(150);
  expect(object.rect.w / object.rect.h).toBeCloseTo(2);
  expect(getTopLeft(object).x).toBeCloseTo(getTopLeft(image).x);
  expect(getTopLeft(object).y).toBeCloseTo(getTopLeft(image).y);
});

test("a rotation close to a right angle snaps to it", () => {
  const start = { x: 160, y: 230 };

  const { object } = dragBy(
    createImage(0),
    { kind: "rotate" },
    { x: -100, y: -95 },
    { start },
  );

  expect(object.payload.rotation).toBe(90);
});

test("resizing text sets the width at which it wraps", () => {
  const text = createTestObject("text", { text: "a", hasAutoWidth: true });

  const { object } = dragBy(
    text,
    { kind: "resize", side: { x: 1, y: 0 } },
    { x: -50, y: 30 },
  );

  expect(object).toMatchObject({
    rect: { ...RECT, w: 70 },
    payload: { hasAutoWidth: false },
  });
});

test("dragging the head of an arrow leaves its tail in place", () => {
  const { object } = dragBy(
    ARROW,
    { kind: "moveEndpoint", pointIndex: 1 },
    { x: -200, y: 0 },
  );

  expect(object.payload.points).toEqual([
    { x: 100, y: 100 },
    { x: 20, y: 160 },
  ]);
});
