import { dragCropHandle, findCropHandle } from "./cropGeometry";

const RECT = { x: 100, y: 100, w: 100, h: 100 };
const bounds = { width: 300, height: 400 };

test("the middle of a very small box moves it", () => {
  expect(
    findCropHandle({ x: 0, y: 0, w: 28, h: 28 }, { x: 14, y: 14 }),
  ).toEqual({ x: 0, y: 0 });
});

test("a touch just outside a corner takes that corner", () => {
  expect(findCropHandle(RECT, { x: 85, y: 215 })).toEqual({ x: -1, y: 1 });
});

test("a moved box stops at the bounds and keeps its size", () => {
  expect(
    dragCropHandle(RECT, { x: 0, y: 0 }, { x: 900, y: -900 }, { bounds }),
  ).toEqual({ x: 200, y: 0, w: 100, h: 100 });
});

test("an edge dragged past the opposite one leaves the smallest box", () => {
  expect(
    dragCropHandle(RECT, { x: -1, y: 0 }, { x: 500, y: 40 }, { bounds }),
  ).toEqual({ x: 172, y: 100, w: 28, h: 100 });
});

test("a box with an aspect ratio stops growing when one side reaches the bounds", () => {
  expect(
    dragCropHandle(
      RECT,
      { x: 1, y: 1 },
      { x: 10, y: 190 },
      { bounds, aspectRatio: 1 },
    ),
  ).toEqual({ x: 100, y: 100, w: 200, h: 200 });
});
