import { encryptSample, SAMPLE_PASSWORD, SAMPLES } from "../samples";
import { scene } from "../scene";

scene("Compress", async ({ app, captureState }) => {
  await app.openTool("compress", SAMPLES.scan);
  await app.tapRow("tools.compress.fields.level.choices.targetSize", "radio");
  await captureState("compress");
  await app.runJob();
  await captureState("compress-result");
});

scene("Unreachable size", async ({ app, captureState }) => {
  await app.openTool("compress", SAMPLES.book);
  await app.tapRow("tools.compress.fields.level.choices.targetSize", "radio");
  await app.fillField("tools.compress.fields.targetBytes.label", "10");
  await app.runJob();
  await captureState("compress-target-missed");
});

scene("File that is already small", async ({ app, phone, captureState }) => {
  await app.openTool("compress", SAMPLES.form);
  await app.runJob();
  const { bytes } = await phone.saveResult(app.matchLabel("files.save"));
  await phone.restartApp();
  await app.openTool("compress", { ...SAMPLES.form, bytes });
  await app.runJob();
  await app.waitForText("privacy.compress.unchangedTitle");
  await captureState("compress-unchanged");
});

scene("Web optimize", async ({ app, captureState }) => {
  await app.openTool("web-optimize", SAMPLES.book);
  await app.getControl("tool.run").waitFor();
  await captureState("web-optimize");
  await app.runJob();
  await captureState("web-optimize-result");
});

scene("Passwords", async ({ app, captureState }) => {
  await app.openTool("protect", SAMPLES.invoice);
  await app.fillField(
    "tools.protect.fields.newPassword.label",
    SAMPLE_PASSWORD,
  );
  await app.fillField("tools.protect.fields.repeatedPassword.label", "low");
  await captureState("protect");
  await app.fillField(
    "tools.protect.fields.repeatedPassword.label",
    SAMPLE_PASSWORD,
  );
  await app.runJob();
  await captureState("protect-result");
  await app.tapControl("common.done");
  await app.openTool("unlock", await encryptSample(SAMPLES.invoice));
  await app.fillField("intake.password", "low water");
  await app.tapControl("common.open");
  await captureState("password-prompt", { timeoutMs: 1500 });
  await app.fillField("intake.password", SAMPLE_PASSWORD);
  await app.tapControl("common.open");
  await app.waitForText("privacy.unlock.noticeTitle");
  await captureState("unlock");
  await app.runJob("tools.unlock.runLabel");
  await captureState("unlock-result");
});

scene("Hidden data and a damaged file", async ({ app, captureState }) => {
  const { name, bytes } = SAMPLES.application;
  await app.openTool("remove-hidden-data", SAMPLES.application);
  await app.waitForText("privacy.hiddenData.found");
  await captureState("remove-hidden-data");
  await app.runJob();
  await captureState("remove-hidden-data-result");
  await app.tapControl("common.done");
  await app.openTool("compress", {
    name,
    bytes: bytes.subarray(0, bytes.lastIndexOf("/Root")),
  });
  await app.waitForText("intake.repair");
  await captureState("tool-damaged-file");
  await app.tapControl("intake.repair");
  await app.getControl("tool.run").waitFor();
  await captureState("repair");
  await app.runJob();
  await captureState("repair-result");
});

scene("Partial repair", async ({ app, captureState }) => {
  const { name, bytes } = SAMPLES.application;
  await app.openTool("repair", {
    name,
    bytes: bytes.subarray(0, bytes.length / 3),
  });
  await app.runJob();
  await app.waitForText("privacy.repair.incomplete_other");
  await captureState("repair-partial-result");
});

scene("Nothing left to remove", async ({ app, phone, captureState }) => {
  await app.openTool("remove-hidden-data", SAMPLES.invoice);
  await app.runJob();
  const cleanFile = await phone.saveResult(app.matchLabel("files.save"));
  await phone.restartApp();
  await app.openTool("remove-hidden-data", cleanFile);
  await app.waitForText("privacy.hiddenData.noneTitle");
  await captureState("remove-hidden-data-none");
  await app.runJob();
  await app.waitForText("privacy.hiddenData.nothingRemoved");
  await captureState("remove-hidden-data-none-result");
});
