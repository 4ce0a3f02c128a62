import fc from "fast-check";
import { layoutPages, PAGE_MARGIN } from "./canvasLayout";
import {
  convertViewport,
  getCurrentPageIndex,
  getViewportAtPage,
  getViewportRevealing,
} from "./navigation";
import { getBaseLayer, getDetailLayer } from "./pageLayers";
import {
  getPagePlacement,
  locatePoint,
  MAX_ZOOM,
  toCanvasPoint,
  toCanvasRect,
  zoomAround,
} from "./viewport";

const LETTER = { width: 612, height: 792 };
const SLIDE = { width: 960, height: 540 };
const RECEIPT = { width: 200, height: 14_400 };
const TOP = { scrollX: 0, scrollY: 0, zoom: 1 };
const MIXED_SIZES = Array.from(
  { length: 3000 },
  (_, index) => [LETTER, SLIDE, RECEIPT][index % 3],
);

function createLayout(pageSizes, { width = 390, bottom = 0 } = {}) {
  const insets = { top: 0, bottom };
  return { ...layoutPages(pageSizes, width), width, height: 700, insets };
}

test("a page point survives the round trip through the canvas on any page and zoom", () => {
  const layout = createLayout(MIXED_SIZES);
  const coordinate = fc.integer({ min: 0, max: 200 });
  fc.assert(
    fc.property(
      fc.nat(2999),
      fc.double({ min: 1, max: MAX_ZOOM, noNaN: true }),
      fc.record({ x: coordinate, y: coordinate }),
      (pageIndex, zoom, point) => {
        const viewport = getViewportAtPage(layout, { ...TOP, zoom }, pageIndex);
        const placement = getPagePlacement(layout, viewport, pageIndex);

        expect(
          locatePoint(layout, viewport, toCanvasPoint(placement, point)),
        ).toEqual({
          pageIndex,
          x: expect.closeTo(point.x),
          y: expect.closeTo(point.y),
        });
      },
    ),
  );
});

test("zooming keeps the content under the fingers and stops at 8x", () => {
  const layout = createLayout(MIXED_SIZES);
  const before = getViewportAtPage(layout, TOP, 1500);
  const focus = { x: 120, y: 300 };
  const { x, y } = locatePoint(layout, before, focus);

  const after = zoomAround(layout, before, focus, 20);

  expect(after.zoom).toBe(8);
  expect(locatePoint(layout, after, focus)).toEqual({
    pageIndex: 1500,
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});

test("the first and the last of several short pages can both be current", () => {
  const layout = createLayout(Array(10).fill(SLIDE));

  expect(getCurrentPageIndex(layout, TOP)).toBe(0);
  expect(getCurrentPageIndex(layout, getViewportAtPage(layout, TOP, 9))).toBe(
    9,
  );
});

test("a rectangle at the end of the last page is revealed above the bottom inset", () => {
  const layout = createLayout([LETTER, LETTER], { bottom: 400 });
  const rect = { x: 500, y: 760, w: 80, h: 14 };

  const viewport = getViewportRevealing(layout, TOP, {
    pageIndex: 1,
    rect,
    zoom: 2,
  });

  const shown = toCanvasRect(getPagePlacement(layout, viewport, 1), rect);
  expect(shown.y).toBeGreaterThan(0);
  expect(shown.y + shown.h).toBeLessThan(300);
  expect(shown.x + shown.w).toBeLessThan(390);
});

test("revealing a rectangle that is already in view does not scroll", () => {
  const target = {
    pageIndex: 0,
    rect: { x: 100, y: 100, w: 80, h: 14 },
    zoom: 1,
  };

  expect(getViewportRevealing(createLayout(MIXED_SIZES), TOP, target)).toEqual(
    TOP,
  );
});

test("rotating the device keeps the same line at the top", () => {
  const portrait = createLayout(MIXED_SIZES);
  const landscape = createLayout(MIXED_SIZES, { width: 844 });
  const viewport = { ...TOP, scrollY: 123_456 };
  const { pageIndex, y } = locatePoint(portrait, viewport, { x: 0, y: 0 });

  const converted = convertViewport(portrait, landscape, viewport);

  expect(locatePoint(landscape, converted, { x: 0, y: 0 })).toMatchObject({
    pageIndex,
    y: expect.closeTo(y),
  });
});

test.each([1, MAX_ZOOM])(
  "no layer of a very long page exceeds the canvas at zoom %d",
  (zoom) => {
    const layout = createLayout([RECEIPT]);
    const base = getBaseLayer(layout, 0, RECEIPT);

    const detail = getDetailLayer(
      layout,
      { scrollX: 0, scrollY: 5000, zoom },
      base,
    );

    expect(base.height).toBe(700);
    expect(detail).toMatchObject({
      width: 390 - PAGE_MARGIN * (zoom === 1 ? 2 : zoom),
      height: 700,
    });
  },
);

test("an ordinary page needs no detail layer at zoom 1", () => {
  const layout = createLayout([LETTER]);

  expect(
    getDetailLayer(layout, TOP, getBaseLayer(layout, 0, LETTER)),
  ).toBeNull();
});
