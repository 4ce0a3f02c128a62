import {
  addExifToJpeg,
  createAnimatedGif,
  createPicture,
  createSolidPicture,
  createTruncatedJpeg,
} from "../../../tests/support/imageFixtures";
import { dragSlider } from "../../../tests/support/imageSteps";
import { SAMPLES } from "../samples";
import { scene } from "../scene";

const LOGO = createPicture("png", 600, 800, (context) => {
  context.strokeStyle = "#7c3aed";
  context.lineWidth = 90;
  context.arc(300, 400, 200, 0, 2 * Math.PI);
  context.stroke();
});

function paintSignboard(context) {
  context.fillStyle = "#f6f1e4";
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
  Object.assign(context, {
    fillStyle: "#0f172a",
    font: "64px Liberation Sans",
  });
  [
    "Harbour office",
    "Open from eight to six",
    "Moorings are free in winter",
    "Water is on the north quay",
  ].forEach((line, index) => context.fillText(line, 120, 190 + 120 * index));
}

const SIGNBOARD = createPicture("jpeg", 1200, 700, paintSignboard);

/** A line at another angle is not recognized, which marks the text as doubtful. */
const DOUBTFUL_SIGNBOARD = createPicture("jpeg", 2400, 700, (context) => {
  paintSignboard(context);
  context.translate(1400, 500);
  context.rotate(-0.44);
  context.fillText("Harbour dues are payable", 0, 0);
  context.fillText("at the office on arrival", 0, 120);
});

async function leaveTool(app, buttonKey = "common.save") {
  await app.runJob(buttonKey);
  await app.tapControl("common.done");
}

scene("Image colours", async ({ app, phone, captureState }) => {
  await app.openPhotos("image-filters", SAMPLES.photo);
  await app.tapControl("images.filters.warm", "radio");
  await captureState("image-filters");
  await phone.sendTouch("touchStart", [{ x: 160, y: 200 }]);
  await app.waitForText("images.original");
  await captureState("image-original");
  await phone.liftFingers();
  await app.tapControl("common.back");
  await app.openPhotos("adjust-image", SAMPLES.photo);
  await dragSlider(phone, 0.65);
  await app.tapControl("images.adjustments.saturation", "tab");
  await dragSlider(phone, 0.3);
  await captureState("image-adjust");
});

scene("Image sizes", async ({ app, captureState }) => {
  await app.openPhotos(
    "compress-image",
    SAMPLES.photo,
    LOGO,
    createTruncatedJpeg(),
  );
  await app.waitForText("images.compress.estimate");
  await captureState("image-compress");
  await app.tapControl(
    "tools.compress-image.fields.mode.choices.targetSize",
    "radio",
  );
  await app.fillField("tools.compress-image.fields.targetBytes.label", "10");
  await app.phone.getText(/×\s\d+ →/).waitFor();
  await captureState("image-compress-target");
  await app.phone.tapControl("damaged.jpg", "radio");
  await app.waitForText("errors.IMAGE_UNREADABLE.title");
  await captureState("image-unreadable");
  await app.runJob("images.saveAll");
  await captureState("image-compress-result");
  await app.tapControl("common.done");
  await app.openPhotos("resize-image", SAMPLES.photo);
  await captureState("image-resize");
  await app.tapControl("images.resize.pixels", "radio");
  await captureState("image-resize-pixels");
  await app.tapControl("common.back");
  await app.openPhotos("upscale-image", SAMPLES.photo);
  await captureState("image-upscale");
  await app.pickFiles(
    "common.change",
    createSolidPicture("#38bdf8", "jpeg", 4800, 3600),
  );
  await app.waitForText("images.upscale.tooLarge");
  await captureState("image-upscale-too-large");
});

scene("Image framing", async ({ app, captureState }) => {
  await app.openPhotos("crop-image", SAMPLES.photo);
  await app.phone.tapControl("4:5", "radio");
  await captureState("image-crop");
  await leaveTool(app);
  await app.openPhotos("rotate-image", SAMPLES.photo);
  await app.tapControl("images.rotate.right");
  await captureState("image-rotate");
  await leaveTool(app);
  await app.openPhotos("circle-crop", SAMPLES.photo);
  await captureState("image-circle");
  await app.runJob("common.save");
  await captureState("image-circle-result");
});

scene("Image marks", async ({ app, captureState }) => {
  await app.openPhotos("text-on-image", SAMPLES.photo);
  await app.fillField("images.text.label", "Cabo de Gata");
  await captureState("image-text");
  await app.tapControl("common.back");
  await captureState("image-discard-dialog");
  await app.tapControl("common.cancel");
  await leaveTool(app);
  await app.openPhotos("watermark-image", SAMPLES.photo);
  await captureState("image-watermark");
  for (const tabName of ["style", "position", "layout"]) {
    await app.tapControl(`images.watermark.tabs.${tabName}`, "tab");
    if (tabName === "layout")
      await app.tapControl(
        "tools.watermark-image.fields.arrangement.choices.tiled",
        "radio",
      );
    await captureState(`image-watermark-${tabName}`);
  }
  await app.tapControl("images.watermark.tabs.content", "tab");
  await app.tapControl(
    "tools.watermark-image.fields.kind.choices.image",
    "radio",
  );
  await app.pickFiles("layout.pickPhoto", LOGO);
  await app.getControl("layout.removePicture").waitFor();
  await captureState("image-watermark-logo");
});

scene("Image formats", async ({ app, captureState }) => {
  await app.openPhotos("image-to-webp", LOGO);
  await captureState("image-to-webp");
  await app.tapControl("common.back");
  await app.openPhotos("image-to-jpg", createAnimatedGif());
  await captureState("image-animated");
  await app.tapControl("common.back");
  await app.openPhotos("compress-image", createAnimatedGif());
  await captureState("image-compress-animated");
  await app.tapControl("common.back");
  await app.openPhotos("image-to-jpg", LOGO);
  await app.waitForText("images.convert.whiteBackground");
  await captureState("image-to-jpg-transparent");
  await app.tapControl("common.back");
  await app.openPhotos("remove-image-metadata", addExifToJpeg(SAMPLES.photo));
  await app.waitForText("images.metadata.found");
  await captureState("image-metadata");
  await app.runJob("common.save");
  await captureState("image-metadata-result");
  await app.tapControl("common.done");
  await app.openPhotos("remove-image-metadata", LOGO);
  await app.waitForText("images.metadata.noneTitle");
  await captureState("image-metadata-none");
});

scene("Image to text", async ({ app, captureState }) => {
  await app.openPhotos("image-to-text", SIGNBOARD);
  await captureState("image-to-text");
  await app.runJob("images.recognition.run");
  await captureState("image-to-text-result");
});

scene("Doubtful image text", async ({ app, captureState }) => {
  await app.openPhotos("image-to-text", DOUBTFUL_SIGNBOARD);
  await app.runJob("images.recognition.run");
  await app.waitForText("images.recognition.doubtfulTitle");
  await captureState("image-to-text-doubtful");
});

scene("Image that is already small", async ({ app, captureState }) => {
  await app.openPhotos("compress-image", LOGO);
  await app.tapControl(
    "tools.compress-image.fields.mode.choices.targetSize",
    "radio",
  );
  await app.runJob("common.save");
  await app.waitForText("images.compress.unchangedTitle");
  await captureState("image-compress-unchanged");
});
