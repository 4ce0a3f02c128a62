import { encryptPdf } from "../../../tests/support/encryptPdf";
import { SAMPLES } from "../samples";
import { scene } from "../scene";

const PASSWORD = "high water";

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

scene("Passwords", async ({ app, captureState }) => {
  await app.openTool("protect", SAMPLES.invoice);
  await app.fillField("tools.protect.fields.newPassword.label", PASSWORD);
  await app.fillField("tools.protect.fields.repeatedPassword.label", "low");
  await captureState("protect");
  await app.fillField("tools.protect.fields.repeatedPassword.label", PASSWORD);
  await app.runJob();
  await captureState("protect-result");
  await app.tapControl("common.done");
  await app.openTool("unlock", {
    ...SAMPLES.invoice,
    bytes: await encryptPdf(SAMPLES.invoice.bytes, PASSWORD),
  });
  await app.fillField("intake.password", "low water");
  await app.tapControl("common.open");
  await captureState("password-prompt", { timeoutMs: 1500 });
  await app.fillField("intake.password", PASSWORD);
  await app.tapControl("common.open");
  await app.waitForText("privacy.unlock.noticeTitle");
  await captureState("unlock");
  await app.runJob("tools.unlock.runLabel");
  await captureState("unlock-result");
});

scene("Redact", async ({ app, captureState }) => {
  await app.openTool("redact", SAMPLES.application);
  await app.waitForText("privacy.redact.patterns.email");
  await captureState("redact-empty");
  await app.tapRow("privacy.redact.patterns.email");
  await app.fillField("privacy.redact.searchField", "Marta Lindqvist");
  await app.getControl("privacy.redact.runCount_other").waitFor();
  await captureState("redact-matches");
  for (const tabName of ["draw", "pages"]) {
    await app.tapControl(`privacy.redact.tabs.${tabName}`, "radio");
    await captureState(`redact-${tabName}`);
  }
  await app.tapControl("common.close");
  await captureState("redact-discard-dialog");
  await app.tapControl("common.cancel");
  await app.runJob("privacy.redact.runCount_other");
  await captureState("redact-result");
});

scene("Redact a scan", async ({ app, captureState }) => {
  await app.openTool("redact", SAMPLES.scan);
  await app.fillField("privacy.redact.searchField", "invoice");
  await app.waitForText("privacy.redact.scans.title_one");
  await captureState("redact-scan");
  await app.tapControl("privacy.redact.scans.recognize");
  await app.waitForText("privacy.redact.scans.doneTitle");
  await captureState("redact-scan-recognized");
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
  await app.runJob();
  await captureState("repair-result");
});

scene("Nothing left to remove", async ({ app, phone, captureState }) => {
  await app.openTool("remove-hidden-data", SAMPLES.invoice);
  await app.runJob();
  const cleanFile = await phone.saveResult(app.matchLabel("files.save"));
  await phone.restartApp();
  await app.openTool("remove-hidden-data", cleanFile);
  await app.waitForText("privacy.hiddenData.noneTitle");
  await captureState("remove-hidden-data-none");
});
