import { mkdirSync } from "node:fs";
import path from "node:path";
import { test } from "@playwright/test";

/**
 * Returns the path of `name` in a directory that only the running test uses.
 * `testInfo.outputPath` derives its directory from the title without its
 * punctuation, so parallel tests with similar titles delete each other's files.
 */
export function getScratchPath(name) {
  const { project, testId } = test.info();
  const directory = path.join(project.outputDir, testId);
  mkdirSync(directory, { recursive: true });
  return path.join(directory, name);
}
