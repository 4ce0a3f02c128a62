import fc from "fast-check";
import { transformPoint } from "./matrix";
import {
  getDisplayedSize,
  getDisplayToPdfMatrix,
  normalizeRotation,
  toDisplayedRect,
  toPdfBox,
} from "./pageTransform";

const coordinates = fc.double({ min: -2000, max: 2000, noNaN: true });
const lengths = fc.double({ min: 1, max: 2000, noNaN: true });
const rects = fc.record({
  x: coordinates,
  y: coordinates,
  w: lengths,
  h: lengths,
});
const geometries = fc.record({
  cropBox: rects.map(({ x, y, w, h }) => [x, y, x + w, y + h]),
  rotation: fc.constantFrom(0, 90, 180, 270),
  userUnit: fc.double({ min: 0.1, max: 75, noNaN: true }),
});

function expectCloseValues(actual, expected) {
  for (const key of Object.keys(expected))
    expect(actual[key]).toBeCloseTo(expected[key], 5);
}

test("a rectangle survives a round trip through PDF space", () => {
  const property = fc.property(rects, geometries, (rect, geometry) =>
    expectCloseValues(
      toDisplayedRect(toPdfBox(rect, geometry), geometry),
      rect,
    ),
  );

  fc.assert(property);
});

test("the displayed page maps onto the crop box", () => {
  const property = fc.property(geometries, (geometry) => {
    const { width, height } = getDisplayedSize(geometry);
    expectCloseValues(
      toPdfBox({ x: 0, y: 0, w: width, h: height }, geometry),
      geometry.cropBox,
    );
  });

  fc.assert(property);
});

test("the transform flips the y axis once, so nothing is mirrored", () => {
  const property = fc.property(geometries, (geometry) => {
    const [a, b, c, d] = getDisplayToPdfMatrix(geometry);
    expect((a * d - b * c) * geometry.userUnit ** 2).toBeCloseTo(-1);
  });

  fc.assert(property);
});

test.each([
  [0, { x: 10, y: 220 }],
  [90, { x: 10, y: 20 }],
  [180, { x: 110, y: 20 }],
  [270, { x: 110, y: 220 }],
])("at rotation %i the top-left corner is %j", (rotation, expected) => {
  const matrix = getDisplayToPdfMatrix({
    cropBox: [10, 20, 110, 220],
    rotation,
    userUnit: 1,
  });

  expect(transformPoint({ x: 0, y: 0 }, matrix)).toEqual(expected);
});

test("negative and excessive rotations reduce to a quarter turn", () => {
  expect([-90, 450, 720].map(normalizeRotation)).toEqual([270, 90, 0]);
});
