import { createSignaturePhoto } from "../../../tests/support/createSignaturePhoto";
import { openSignaturePad, typeSignature } from "../editorSteps";
import { SAMPLES } from "../samples";
import { scene } from "../scene";

const SAVED_NAMES = [
  "Zofia Wójcik",
  "ZW",
  "Z. Wójcik",
  "Marta Lindqvist",
  "ML",
];

async function drawLoops(app) {
  const { x, y } = await app.phone.getCenter(
    app.getControl("signatures.drawingArea", "img"),
  );
  const [start, ...points] = Array.from({ length: 40 }, (_, step) => ({
    x: x - 90 + 4 * step + 20 * Math.sin(step / 2),
    y: y + 35 * Math.cos(step / 2),
  }));
  await app.phone.sendTouch("touchStart", [start]);
  for (const point of points) await app.phone.sendTouch("touchMove", [point]);
  await app.phone.liftFingers();
}

scene("Sign", async ({ app, captureState }) => {
  await app.openDocument("edit", SAMPLES.application);
  await openSignaturePad(app);
  await captureState("sign-draw");
  await drawLoops(app);
  await captureState("sign-drawn");
  await app.tapControl("signatures.kinds.uploaded.action", "radio");
  await captureState("sign-upload");
  await typeSignature(app);
  await captureState("sign-type");
  await app.tapControl("signatures.addToPage");
  await app.getControl("editor.objects.signature", "img").waitFor();
  await captureState("sign-placed");
});

scene("Uploaded signature", async ({ app, captureState }) => {
  await app.openDocument("edit", SAMPLES.application);
  await openSignaturePad(app);
  await app.tapControl("signatures.kinds.uploaded.action", "radio");
  await app.pickFiles(
    "signatures.sources.photos",
    createSignaturePhoto({ hasInk: false }),
  );
  await app.waitForText("errors.SIGNATURE_NOT_FOUND.message");
  await captureState("sign-upload-failed");
  await app.pickFiles("signatures.sources.photos", createSignaturePhoto());
  await app.getControl("signatures.addToPage").tap({ trial: true });
  await captureState("sign-upload-traced");
});

scene("Signature limit", async ({ app, page, captureState }) => {
  async function submitSignature(name) {
    await app.tapControl("signatures.new");
    await typeSignature(app, name);
    await app.tapControl("signatures.addToPage");
  }

  await app.openDocument("sign", SAMPLES.application);
  for (const name of SAVED_NAMES) {
    await submitSignature(name);
    await page.getByRole("dialog").waitFor({ state: "detached" });
    await app.tapControl("editor.undo");
  }
  await captureState("sign-saved-bar");
  await app.tapControl("signatures.saved");
  await captureState("sign-saved-sheet");
  await app.dismissOverlay();
  await submitSignature("Zofia");
  await app.waitForText("signatures.replaceTitle");
  await captureState("sign-limit");
});
