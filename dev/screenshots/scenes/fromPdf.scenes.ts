import { SAMPLES } from "../samples";
import { scene } from "../scene";

/** One tool for each kind of Result. */
const TOOL_IDS = [
  "pdf-to-word",
  "pdf-to-excel",
  "pdf-to-jpg",
  "pdf-to-markdown",
  "pdf-to-base64",
  "extract-text",
];

scene("Convert from PDF", async ({ app, captureState }) => {
  for (const toolId of TOOL_IDS) {
    await app.openTool(toolId, SAMPLES.invoice);
    await app.getControl("tool.run").waitFor();
    await captureState(toolId);
    await app.runJob();
    await captureState(`${toolId}-result`);
    await app.tapControl("common.done");
  }
});

scene("Convert a scan", async ({ app, captureState }) => {
  await app.openTool("pdf-to-text", SAMPLES.scan);
  await app.runJob();
  await captureState("pdf-to-text-scan-result");
});
