import { getPathPolylines } from "@sheaf/common/editor/parsePath";
import { getBoundingRect } from "@sheaf/common/geometry/rects";
import { getStrokePath } from "./penStroke";

const getOutlinePoints = (samples) =>
  getPathPolylines(getStrokePath(samples)).flat();

function measureLineWidth(speed) {
  const samples = Array.from({ length: 60 }, (_, index) => ({
    x: 5 * index,
    y: 50,
    speed,
  }));
  return getBoundingRect(getOutlinePoints(samples).filter(({ x }) => x > 200))
    .h;
}

test("a slow stroke is more than twice as wide as a fast one", () => {
  expect(measureLineWidth(50)).toBeGreaterThan(2 * measureLineWidth(2000));
});

test("a touch without movement leaves a dot", () => {
  const { w, h } = getBoundingRect(
    getOutlinePoints([{ x: 20, y: 20, speed: 0 }]),
  );

  expect(Math.min(w, h)).toBeGreaterThan(2);
});
