import { layoutPhotoPage } from "./layoutPhotoPage";

const OPTIONS = {
  pageSize: "letter",
  orientation: "auto",
  margin: "none",
  photosPerPage: 1,
};
const WIDE_PHOTO = { width: 200, height: 100 };

test("a wide photo is centred on a landscape page", () => {
  expect(layoutPhotoPage([WIDE_PHOTO], OPTIONS)).toEqual({
    width: 792,
    height: 612,
    photoRects: [{ x: 0, y: 108, w: 792, h: 396 }],
  });
});

test("a square photo gets a portrait page", () => {
  expect(layoutPhotoPage([{ width: 9, height: 9 }], OPTIONS).width).toBe(612);
});

test("a chosen orientation and margin are kept", () => {
  const layout = layoutPhotoPage([WIDE_PHOTO], {
    ...OPTIONS,
    orientation: "portrait",
    margin: "large",
  });

  expect(layout).toMatchObject({ width: 612, photoRects: [{ x: 48, w: 516 }] });
});

test("two sides of a card are stacked on a portrait page", () => {
  const layout = layoutPhotoPage([WIDE_PHOTO, WIDE_PHOTO], {
    ...OPTIONS,
    photosPerPage: 2,
  });

  expect(layout).toMatchObject({
    width: 612,
    photoRects: [
      { x: 0, y: 45 },
      { x: 0, y: 441 },
    ],
  });
});

test("a fitted page has the photo's proportions", () => {
  const { width, height } = layoutPhotoPage([WIDE_PHOTO], {
    ...OPTIONS,
    pageSize: "fit",
  });

  expect(width / height).toBeCloseTo(2);
});
