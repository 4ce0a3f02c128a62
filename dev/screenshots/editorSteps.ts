import { waitForStableDom } from "./waitForStableDom";

/** Steps on the first page of the rental application. Positions are in points. */
const ANSWERS = [
  { x: 200, y: 250, text: "Zofia Wójcik" },
  { x: 200, y: 285, text: "14 Harbour Street, Flat 3" },
  { x: 200, y: 320, text: "202 555 0187" },
];
const CHECKBOXES = [
  { x: 146, y: 357 },
  { x: 111, y: 392 },
];

export function selectEditorTool(app, toolName) {
  return app.tapControl(`editor.tools.${toolName}.name`, "switch");
}

export async function typeAnswers(app) {
  for (const { text, ...point } of ANSWERS) {
    await app.canvas.tapAt(point);
    await app.fillField("editor.text.input", text);
    await app.tapControl("common.done");
    await waitForStableDom(app.phone.page);
  }
  // Typing zooms in.
  await app.canvas.pinchAt({ x: 200, y: 430 }, 0.3);
}

export async function tickCheckboxes(app) {
  await selectEditorTool(app, "check");
  for (const point of CHECKBOXES) {
    await app.canvas.tapAt(point);
    await waitForStableDom(app.phone.page);
  }
}

export async function highlightDeposit(app) {
  await selectEditorTool(app, "highlight");
  await app.canvas.dragBetween({ x: 108, y: 147 }, { x: 335, y: 147 });
}

export async function openEditTextMenu(app) {
  await app.canvas.tapAt({ x: 200, y: 147 });
  await app.getControl("editor.menu.editText").waitFor();
}

export async function openSignaturePad(app) {
  await selectEditorTool(app, "sign");
  await app.canvas.tapAt({ x: 230, y: 617 });
  await app.getControl("signatures.addToPage").waitFor();
}

export async function typeSignature(app, name = ANSWERS[0].text) {
  await app.tapControl("signatures.kinds.typed.action", "radio");
  await app.fillField("signatures.nameLabel", name);
}
