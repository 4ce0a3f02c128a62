import { getSignatureRect } from "./signaturePlacement";

const OUTLINE = { width: 400, height: 100 };
const LETTER = { width: 612, height: 792 };

test("a signature fits a field without distortion", () => {
  const rect = { x: 100, y: 500, w: 300, h: 25 };

  expect(getSignatureRect(OUTLINE, { kind: "field", rect }, LETTER)).toEqual({
    x: 101,
    y: 501,
    w: 92,
    h: 23,
  });
});

test("a signature is no wider than the line that it stands on", () => {
  const line = { x: 100, y: 500, width: 80 };

  expect(
    getSignatureRect(OUTLINE, { kind: "line", line, x: 175, y: 495 }, LETTER),
  ).toMatchObject({ x: 100, w: 80, h: 20 });
});

test("a signature at a corner stays on the page", () => {
  expect(
    getSignatureRect(OUTLINE, { kind: "point", x: 2, y: 2 }, LETTER),
  ).toMatchObject({ x: 0, y: 0 });
});
