import fs from "node:fs/promises";
import path from "node:path";
import { test as base } from "@playwright/test";
import { ANY_MIME_TYPE } from "@sheaf/common/mimeTypes";
import { launchChromium } from "../../dev/runner/chromium";
import { startHeadlessApp } from "../../dev/runner/HeadlessApp";
import { importPath, runToolOnPaths } from "../../dev/runner/runToolOnPaths";
import { launchWebKit } from "../../dev/runner/webkit";
import { getScratchPath } from "./getScratchPath";

export { expect } from "@playwright/test";

/** `input` is `{ name, bytes }`, or the bytes of a PDF. */
async function writeInput(input) {
  const { name, bytes } =
    input instanceof Uint8Array ? { name: "input.pdf", bytes: input } : input;
  const inputPath = path.join(await fs.mkdtemp(getScratchPath("input-")), name);
  await fs.writeFile(inputPath, bytes);
  return inputPath;
}

async function readOutput(outputPath) {
  return {
    name: path.basename(outputPath),
    bytes: await fs.readFile(outputPath),
  };
}

/** Tests on the real engine bundle from file://, in Chromium or in WebKitGTK. */
export const test = base.extend({
  app: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from this pattern
    async ({}, use, { project }) => {
      const app = await startHeadlessApp(
        await (project.name === "webkit" ? launchWebKit() : launchChromium()),
      );
      await use(app);
      await app.close();
    },
    { scope: "worker" },
  ],

  /** Runs a Job. It rejects with a ToolError, or resolves with the outputs, the first one's bytes and the report. */
  runTool: ({ app }, use) =>
    use(
      async (toolId, inputs, options = {}, { password, ...controls } = {}) => {
        const inputPaths = await Promise.all(
          inputs.map((input) => writeInput(input)),
        );
        const outputDirectory = await fs.mkdtemp(getScratchPath("output-"));
        const { outputPaths, report } = await runToolOnPaths(
          app,
          { toolId, inputPaths, options, password, outputDirectory },
          controls,
        );
        const outputs = await Promise.all(outputPaths.map(readOutput));
        return { outputs, bytes: outputs[0]?.bytes, report };
      },
    ),

  /** Takes a file through intake, for `app.engine.runQuery`. */
  importFile: async ({ app }, use) => {
    const files = [];
    await use(async (input, password) => {
      const file = await importPath(
        app,
        await writeInput(input),
        [ANY_MIME_TYPE],
        password,
      );
      files.push(file);
      return file;
    });
    await Promise.all(files.map((file) => app.intake.releaseFile(file)));
  },
});
