import { en } from "@sheaf/app/locales/en/index";
import { es } from "@sheaf/app/locales/es/index";
import { CanvasDriver } from "../../tests/support/CanvasDriver";
import { SAMPLE_PAGE_WIDTH } from "./samples";
import { waitForStableDom } from "./waitForStableDom";

const JOB_TIMEOUT_MS = 120_000;
const MIN_SNACKBAR_DURATION_MS = 4000;

/** Operates the app in either language. Every `key` is the path of a locale string, such as "tool.run". */
export class AppDriver {
  constructor(
    readonly phone,
    readonly language,
  ) {
    this.canvas = new CanvasDriver(phone, [SAMPLE_PAGE_WIDTH]);
  }

  /** Returns the source of a RegExp for the string, in which a placeholder matches any text. */
  getPattern(key) {
    const template = key
      .split(".")
      .reduce((strings, name) => strings?.[name], { en, es }[this.language]);
    if (typeof template !== "string")
      throw new Error(`locale ${this.language} has no string at key "${key}"`);
    return template
      .split(/{{.+?}}/)
      .map((text) => text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&"))
      .join(".+");
  }

  matchLabel(key) {
    return new RegExp(`^${this.getPattern(key)}$`);
  }

  getControl(key, role?) {
    return this.phone.getControl(this.matchLabel(key), role);
  }

  tapControl(key, role?) {
    return this.getControl(key, role).tap();
  }

  /** Taps a control whose label continues with a description or a value. */
  tapRow(key, role?) {
    return this.phone.tapControl(new RegExp(`^${this.getPattern(key)}`), role);
  }

  fillField(key, text) {
    return this.phone.page
      .getByLabel(this.matchLabel(key))
      .and(this.phone.page.locator("input:visible, textarea:visible"))
      .last()
      .fill(text);
  }

  waitForText(key) {
    return this.phone
      .getText(new RegExp(this.getPattern(key)))
      .waitFor({ timeout: JOB_TIMEOUT_MS });
  }

  pickFiles(key, ...files) {
    return this.phone.pickFiles(files, new RegExp(`^${this.getPattern(key)}`));
  }

  async openTool(toolId, ...files) {
    await this.tapControl(`tools.${toolId}.name`);
    if (files.length > 0) await this.pickFiles("tool.chooseFile_one", ...files);
  }

  /** Opens a tool that shows a page canvas, and waits for the first page. */
  async openDocument(toolId, file) {
    await this.openTool(toolId, file);
    await this.canvas.getPage().locator("img").first().waitFor();
  }

  /** Opens an image tool, and waits for the first photo. */
  async openPhotos(toolId, ...files) {
    await this.openTool(toolId);
    await this.pickFiles("tool.choosePhoto_one", ...files);
    await this.getControl("images.preview", "img").waitFor();
  }

  /** Starts the Job and waits for Result. */
  async runJob(buttonKey = "tool.run") {
    await this.tapControl(buttonKey);
    await this.getControl("files.save")
      .or(this.getControl("files.saveZip"))
      .waitFor({ timeout: JOB_TIMEOUT_MS });
  }

  /** Gives the browser a voice that never ends an utterance, so Listen stays on its sentence. */
  installSilentVoice() {
    return this.phone.page.evaluate(() => {
      speechSynthesis.getVoices = () => [{}];
      speechSynthesis.speak = () => {};
    });
  }

  /** Drops long timers until the app restarts, so that a snackbar or a pending request stays for every variant. */
  dropLongTimers() {
    return this.phone.page.evaluate((minDelayMs) => {
      const startTimer = window.setTimeout;
      Object.assign(window, {
        setTimeout: (callback, delayMs, ...params) =>
          delayMs >= minDelayMs ? 0 : startTimer(callback, delayMs, ...params),
      });
    }, MIN_SNACKBAR_DURATION_MS);
  }

  /** Taps the backdrop of a sheet or dialog. */
  async dismissOverlay() {
    await this.phone.page.touchscreen.tap(200, 60);
    await waitForStableDom(this.phone.page);
  }
}
