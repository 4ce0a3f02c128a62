import { CanvasDriver } from "./CanvasDriver";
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
