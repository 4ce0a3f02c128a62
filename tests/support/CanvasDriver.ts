import { decodeImage, getPixel } from "./pixels";

/** Touches a page canvas at points of its pages: `{ x, y, page = 1 }`. */
export class CanvasDriver {
  /** `pageWidths` are in points. The last one also applies to all later pages. */
  constructor(
    readonly phone,
    readonly pageWidths = [612],
  ) {}

  /** The loupe holds a second copy of a page. */
  getPage(page = 1) {
    return this.phone.page
      .getByTestId(`page-${page}`)
      .filter({ visible: true })
      .first();
  }

  /** Returns the page's box on the screen once it has stopped moving, with its pixels per point. */
  async measurePage(page = 1) {
    await this.phone.getCenter(this.getPage(page));
    const box = await this.getPage(page).boundingBox();
    return {
      ...box,
      scale: box.width / (this.pageWidths[page - 1] ?? this.pageWidths.at(-1)),
    };
  }

  async toScreenPoint({ x, y, page = 1 }) {
    const box = await this.measurePage(page);
    return { x: box.x + x * box.scale, y: box.y + y * box.scale };
  }

  /** Returns the rectangle of an element in page points. */
  async getRect(locator, page = 1) {
    const { x: left, y: top, scale } = await this.measurePage(page);
    const { x, y, width, height } = await locator.boundingBox();
    return {
      x: (x - left) / scale,
      y: (y - top) / scale,
      w: width / scale,
      h: height / scale,
    };
  }

  async readScreenPixel(point) {
    const clip = { ...(await this.toScreenPoint(point)), width: 1, height: 1 };
    return getPixel(
      await decodeImage(await this.phone.page.screenshot({ clip })),
      0,
      0,
    );
  }

  async tapAt(point, tapCount = 1) {
    const screenPoint = await this.toScreenPoint(point);
    // Sent together, so that a busy machine cannot stretch the interval between taps.
    await Promise.all(
      Array.from({ length: tapCount }).flatMap(() => [
        this.phone.sendTouch("touchStart", [screenPoint]),
        this.phone.sendTouch("touchEnd"),
      ]),
    );
  }

  async dragBetween(start, end) {
    await this.phone.dragFingers(
      [await this.toScreenPoint(start)],
      [await this.toScreenPoint(end)],
    );
  }

  /** Swipes `distance` pixels in 60 ms. The events carry their own times, so the speed is exact. */
  async flingUp(distance) {
    const startTime = Date.now() / 1000;
    const types = ["touchStart", ...Array(6).fill("touchMove"), "touchEnd"];
    for (const [step, type] of types.entries()) {
      await this.phone.cdpSession.send("Input.dispatchTouchEvent", {
        type,
        timestamp: startTime + step / 100,
        touchPoints:
          type === "touchEnd"
            ? []
            : [{ x: 200, y: 600 - (distance * step) / 6 }],
      });
    }
  }

  /** Spreads two fingers around `point` until they are `factor` times as far apart. */
  async pinchAt(point, factor) {
    const { x, y } = await this.toScreenPoint(point);
    const getFingers = (radius) => [
      { x: x - radius, y },
      { x: x + radius, y },
    ];
    const startRadius = Math.min(100, 100 / factor);
    await this.phone.dragFingers(
      getFingers(startRadius),
      getFingers(startRadius * factor),
    );
  }
}
