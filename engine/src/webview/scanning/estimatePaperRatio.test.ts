import { estimatePaperRatio } from "./estimatePaperRatio";

/** Projects a point of a sheet, in millimetres from its centre, that leans back by 0.7 radians. */
function projectPoint(x, y) {
  const scale = 3000 / (400 - y * Math.sin(0.7));
  return { x: 1500 + x * scale, y: 2000 + y * Math.cos(0.7) * scale };
}

test("a sheet photographed at an angle has its true proportions", () => {
  const corners = {
    topLeft: projectPoint(-105, -148.5),
    topRight: projectPoint(105, -148.5),
    bottomRight: projectPoint(105, 148.5),
    bottomLeft: projectPoint(-105, 148.5),
  };

  expect(
    estimatePaperRatio(corners, { width: 3000, height: 4000 }),
  ).toBeCloseTo(210 / 297);
});
