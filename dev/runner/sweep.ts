import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import type { ErrorCode } from "@sheaf/common/errors/errorCodes";
import { toToolError } from "@sheaf/common/errors/ToolError";
import { ANY_MIME_TYPE, isAcceptedType } from "@sheaf/common/mimeTypes";
import type { InputFile } from "@sheaf/common/model/files";
import { TOOLS } from "@sheaf/common/tools/catalog";
import type { ToolDefinition } from "@sheaf/common/tools/ToolDefinition";
import { loadImage } from "@napi-rs/canvas";
import { launchChromium } from "./chromium";
import { startHeadlessApp } from "./HeadlessApp";
import { importPath, runToolOnPaths } from "./runToolOnPaths";
import { SWEEP_OPTIONS } from "./sweepOptions";

const JOB_TIMEOUT_MS = 300_000;
/** Codes that name no cause. Only the timeout cancels a Job here. */
const FAULT_CODES: ErrorCode[] = [
  "INTERNAL_ERROR",
  "ENGINE_CRASHED",
  "CANCELLED",
];

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    tools: { type: "string", default: "" },
    password: { type: "string", multiple: true, default: [] },
    "output-directory": { type: "string" },
  },
});
const [inputDirectory] = positionals;
if (!inputDirectory)
  throw new Error(
    "Usage: npm run -s sweep -- DIRECTORY [--tools REGEX] [--password TEXT]... [--output-directory DIRECTORY]",
  );

process.chdir(process.env.INIT_CWD ?? ".");
const entries = await fs.readdir(inputDirectory, {
  recursive: true,
  withFileTypes: true,
});
const tools = TOOLS.filter(
  ({ id, workerName }) => workerName && new RegExp(values.tools).test(id),
);
const temporaryDirectory = await fs.mkdtemp(
  path.join(os.tmpdir(), "sheaf-sweep-"),
);
const app = await startHeadlessApp(await launchChromium());
const outcomeCounts: Record<string, number> = {};

/** Returns what intake finds out about a file, with the first password that opens it. */
async function inspectFile(
  filePath: string,
  [password, ...otherPasswords]: string[],
): Promise<InputFile> {
  try {
    const file = await importPath(app, filePath, [ANY_MIME_TYPE], password);
    await app.intake.releaseFile(file);
    return file;
  } catch (error) {
    if (otherPasswords.length === 0) throw error;
    return inspectFile(filePath, otherPasswords);
  }
}

async function validateOutput(outputPath: string): Promise<void> {
  if (/\.(jpg|png|webp)$/.test(outputPath)) await loadImage(outputPath);
  if (!outputPath.endsWith(".pdf")) return;
  const { pageCount } = await inspectFile(outputPath, [
    String(SWEEP_OPTIONS.protect?.newPassword),
    ...values.password,
  ]);
  if (!pageCount) throw new Error("it does not open as a PDF");
}

async function runTool(
  tool: ToolDefinition,
  filePath: string,
  { name, password }: InputFile,
): Promise<void> {
  const job = {
    toolId: tool.id,
    inputPaths: Array<string>(tool.minInputs).fill(filePath),
    options: { ...SWEEP_OPTIONS[tool.id], allowSignatureInvalidation: true },
    password,
    outputDirectory: path.join(
      values["output-directory"] ?? temporaryDirectory,
      tool.id,
      name,
    ),
  };
  const { outputPaths } = await runToolOnPaths(app, job, {
    signal: AbortSignal.timeout(JOB_TIMEOUT_MS),
  });
  for (const outputPath of outputPaths)
    await validateOutput(outputPath).catch((error: unknown) => {
      // Without its ToolError code, this counts as a fault and not as a refusal.
      throw new Error(`${outputPath} is invalid: ${String(error)}`);
    });
  countOutcome("succeeded");
}

function countOutcome(outcome: string): void {
  outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
}

function reportFailure(step: string, filePath: string, error: unknown): void {
  const { code, message } = toToolError(error);
  const isFault = FAULT_CODES.includes(code);
  if (isFault) process.exitCode = 1;
  countOutcome(code);
  console.log(
    [isFault ? "FAULT" : "refused", step, filePath, code, message].join("\t"),
  );
}

for (const entry of entries.filter((candidate) => candidate.isFile())) {
  const filePath = path.join(entry.parentPath, entry.name);
  const file = await inspectFile(filePath, values.password).catch(
    (error: unknown) => reportFailure("intake", filePath, error),
  );
  if (!file) continue;
  for (const tool of tools.filter(({ inputTypes }) =>
    isAcceptedType(file.mimeType, inputTypes),
  )) {
    await runTool(tool, filePath, file).catch((error: unknown) =>
      reportFailure(tool.id, filePath, error),
    );
  }
}
console.log(outcomeCounts);
await app.close();
await fs.rm(temporaryDirectory, { recursive: true });
