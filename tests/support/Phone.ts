import { expect } from "@playwright/test";
import { interpolatePoints } from "@sheaf/common/geometry/points";
import fs from "node:fs/promises";

const DRAG_STEP_COUNT = 12;
const FINGER_REST_MS = 100;

/** Operates the app in a browser page as a user's fingers would. */
export class Phone {
  constructor(
    readonly page,
    readonly cdpSession,
  ) {}

  static async launch(page, url) {
    await page.goto(url);
    await page.getByRole("tablist").waitFor();
    return new Phone(page, await page.context().newCDPSession(page));
  }

  /** A sheet or dialog follows its screen in the DOM, so the last match is the topmost. */
  getControl(name, role = "button") {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  tapControl(name, role = "button") {
    return this.getControl(name, role).tap();
  }

  fillField(name, text) {
    return this.getControl(name, "textbox")
      .or(this.getControl(name, "searchbox"))
      .fill(text);
  }

  /** Taps a button that opens a picker, and picks `files`: `{ name, bytes }` objects or paths. */
  async pickFiles(files, buttonName = /^Choose files?$/) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.tapControl(buttonName),
    ]);
    await chooser.setFiles(
      files.map((file) =>
        file.bytes
          ? {
              name: file.name,
              mimeType: "application/octet-stream",
              buffer: Buffer.from(file.bytes),
            }
          : file,
      ),
    );
  }

  /** Opens a tool from Tools Home by its full name, and picks `files` if given. */
  async openTool(toolName, files?) {
    await this.tapControl(toolName);
    if (files) await this.pickFiles(files);
  }

  /** Taps a button that exports a file, and returns that file's `{ name, bytes }`. */
  async saveResult(buttonName = "Save to device") {
    await this.getControl(buttonName).waitFor({ timeout: 0 });
    const [download] = await Promise.all([
      this.page.waitForEvent("download"),
      this.tapControl(buttonName),
    ]);
    return {
      name: download.suggestedFilename(),
      bytes: await fs.readFile(await download.path()),
    };
  }

  /** Returns the centre of an element once it has stopped moving. */
  async getCenter(locator) {
    await (await locator.elementHandle()).waitForElementState("stable");
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** `type` is touchStart, touchMove or touchEnd. `points` holds one screen position per finger. */
  sendTouch(type, points = []) {
    return this.cdpSession.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  }

  async moveFingers(startPoints, endPoints) {
    for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
      await this.sendTouch(
        "touchMove",
        startPoints.map((start, finger) =>
          interpolatePoints(start, endPoints[finger], step / DRAG_STEP_COUNT),
        ),
      );
    }
  }

  /** Drags one finger, or pinches with two. */
  async dragFingers(startPoints, endPoints) {
    await this.sendTouch("touchStart", startPoints);
    await this.moveFingers(startPoints, endPoints);
    await this.liftFingers();
  }

  /** The fingers rest first: after a fling, Chromium drops the click of the next tap. */
  async liftFingers() {
    await this.page.waitForTimeout(FINGER_REST_MS);
    await this.sendTouch("touchEnd");
  }

  /** Drags an item of a sortable list onto another, and holds it until that one makes room. */
  async dragOnto(item, target) {
    await item.tap({ trial: true });
    const [start, end] = [
      await this.getCenter(item),
      await this.getCenter(target),
    ];
    const [itemBox, targetBox] = [
      await item.boundingBox(),
      await target.boundingBox(),
    ];
    await this.sendTouch("touchStart", [start]);
    await expect.poll(() => item.boundingBox()).not.toEqual(itemBox);
    await this.moveFingers([start], [end]);
    await expect.poll(() => target.boundingBox()).not.toEqual(targetBox);
    await this.sendTouch("touchEnd");
  }

  /** Resolves once the app has discarded the terminated web view. */
  async killWebView() {
    const iframe = await this.page.locator("iframe").elementHandle();
    await iframe.evaluate((element) => (element.srcdoc = ""));
    await this.page.waitForFunction((element) => !element.isConnected, iframe);
  }

  /** Kills the app and starts it again with its stored data. */
  async restartApp() {
    await this.page.reload();
    await this.page.getByRole("tablist").waitFor();
  }
}
