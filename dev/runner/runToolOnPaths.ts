import { runJob } from "@sheaf/app/features/jobs/services/runJob";
import { tools as toolStrings } from "@sheaf/app/locales/en/tools";
import type { TaskControls } from "@sheaf/app/services/engine/EngineTask";
import {
  getDocumentUri,
  getJobOutputsPath,
} from "@sheaf/app/services/files/directories";
import { createUuid } from "@sheaf/common/model/createUuid";
import { FileNameAllocator } from "@sheaf/common/model/fileNames";
import type { InputFile } from "@sheaf/common/model/files";
import type { OutputFile } from "@sheaf/common/model/OutputFile";
import { getTool } from "@sheaf/common/tools/catalog";
import fs from "node:fs/promises";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import * as z from "zod";
import type { HeadlessApp } from "./HeadlessApp";

export const pathJobSchema = z.object({
  toolId: z.string(),
  /** For a tool that takes attachments, the paths after its inputs are those. */
  inputPaths: z.array(z.string()).default([]),
  options: z.record(z.string(), z.unknown()).nullish(),
  password: z.string().nullish(),
  outputDirectory: z.string(),
});

export type PathJob = z.infer<typeof pathJobSchema>;

export interface PathJobResult {
  outputPaths: string[];
  report: unknown;
  /** From Run to the last output byte. Intake comes before Run. */
  durationMs: number;
}

export async function importPath(
  app: HeadlessApp,
  filePath: string,
  inputTypes: readonly string[],
  password?: string | null,
): Promise<InputFile> {
  const uri = pathToFileURL(filePath).href;
  const source = {
    uri,
    name: path.basename(filePath),
    sizeBytes: await app.files.getSize(uri),
    isTemporaryCopy: false,
  };
  return app.intake.importFile(source, {
    inputTypes,
    requestPassword: async (error) =>
      error.code === "PASSWORD_REQUIRED" && password ? password : null,
  });
}

async function copyOutputs(
  app: HeadlessApp,
  outputs: OutputFile[],
  outputDirectory: string,
): Promise<string[]> {
  await fs.mkdir(outputDirectory, { recursive: true });
  const allocator = new FileNameAllocator(await fs.readdir(outputDirectory));
  return Promise.all(
    outputs.map(async ({ name, relativePath }) => {
      const outputPath = path.resolve(
        outputDirectory,
        allocator.allocateName(name),
      );
      await fs.copyFile(
        fileURLToPath(getDocumentUri(app.files, relativePath)),
        outputPath,
      );
      return outputPath;
    }),
  );
}

/** Takes files on this computer through intake and a Job, as the Tool screen does. */
export async function runToolOnPaths(
  app: HeadlessApp,
  job: PathJob,
  controls?: TaskControls,
): Promise<PathJobResult> {
  const tool = getTool(job.toolId);
  if (tool.workerName) app.engine.prepareWorker(tool.workerName);
  const jobId = createUuid();
  const files: InputFile[] = [];
  try {
    for (const inputPath of job.inputPaths) {
      files.push(
        await importPath(
          app,
          inputPath,
          [...tool.inputTypes, ...tool.attachmentTypes],
          job.password,
        ),
      );
    }
    const inputCount =
      tool.attachmentTypes.length > 0 ? tool.maxInputs : files.length;
    const request = {
      tool,
      inputs: files.slice(0, inputCount),
      attachments: files.slice(inputCount),
      options: job.options ?? {},
      locale: "en",
      nameSuffix: toolStrings[tool.id]?.nameSuffix ?? "",
    };
    const startTime = performance.now();
    const { outputs, report } = await runJob(app, jobId, request, controls);
    const durationMs = Math.round(performance.now() - startTime);
    return {
      outputPaths: await copyOutputs(app, outputs, job.outputDirectory),
      report,
      durationMs,
    };
  } finally {
    await Promise.all(files.map((file) => app.intake.releaseFile(file)));
    await app.files.deleteEntry(
      getDocumentUri(app.files, getJobOutputsPath(jobId)),
    );
  }
}
