import { CanvasDriver } from "./CanvasDriver";
import { createFlatForm } from "./createFlatForm";
import { test as flowTest } from "./flowTest";
import { readPages } from "./readPdf";

/** Operates the editor by touch. */
export class EditorDriver extends CanvasDriver {
  static async open(phone, bytes, toolName = "Edit PDF") {
    const pages = await readPages(bytes);
    const editor = new EditorDriver(
      phone,
      pages.map((page) => page.getViewport({ scale: 1 }).width),
    );
    await phone.openTool(toolName, [{ name: "Form.pdf", bytes }]);
    await editor.getPage().locator("img").first().waitFor();
    return editor;
  }

  /** Tools and style toggles are switches. */
  tapSwitch(name) {
    return this.phone.tapControl(name, "switch");
  }

  /** Locates added objects by their screen reader label. */
  getObjects(label, page = 1) {
    return this.getPage(page).getByRole("img", { name: label, exact: true });
  }

  getInput() {
    return this.phone.getControl("Text on the page", "textbox");
  }

  async typeText(text) {
    await this.getInput().pressSequentially(text);
  }

  /** Adds text with the Text tool, and waits until it is on the page. */
  async addText(point, text) {
    await this.tapAt(point);
    await this.getInput().fill(text);
    await this.phone.tapControl("Done");
    await this.getObjects(`Text: ${text}`, point.page).waitFor();
  }

  /** Drags a handle of the selected object by a distance in pixels. */
  async dragHandle(index, { x, y }) {
    const start = await this.phone.getCenter(
      this.phone.page.getByTestId("selection-handle").nth(index),
    );
    await this.phone.dragFingers([start], [{ x: start.x + x, y: start.y + y }]);
  }

  /** Returns the bytes of the saved PDF, and stays on Result. */
  async savePdf() {
    await this.phone.tapControl("Save");
    return (await this.phone.saveResult()).bytes;
  }
}

/** Flow tests that start in the editor, on the flat form, with the Text tool active. */
export const test = flowTest.extend({
  editor: async ({ phone }, use) =>
    use(await EditorDriver.open(phone, await createFlatForm())),
});

/** Returns the text runs of a saved page, with their baselines in displayed points. */
export async function readTextRuns(bytes, pageIndex = 0) {
  const page = (await readPages(bytes))[pageIndex];
  const { items } = await page.getTextContent();
  return items
    .filter(({ str }) => str.trim())
    .map(({ str, transform, width, height }) => {
      const [x, baseline] = page
        .getViewport({ scale: 1 })
        .convertToViewportPoint(transform[4], transform[5]);
      return { text: str, x, baseline, right: x + width, fontSize: height };
    });
}
