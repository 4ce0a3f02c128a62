import { repeatSignature } from "./repeatSignature";

const PAGE_SIZES = [
  { width: 600, height: 800 },
  { width: 800, height: 600 },
];

test("initials keep their distance to the nearest corner on a page of another size", () => {
  const initials = { page: 1, rect: { x: 540, y: 750, w: 40, h: 30 } };

  expect(
    repeatSignature(initials, 1, (pageIndex) => PAGE_SIZES[pageIndex]),
  ).toEqual({
    page: 2,
    rect: { x: 740, y: 550, w: 40, h: 30 },
  });
});
