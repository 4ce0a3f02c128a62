import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { toToolError } from "@sheaf/common/errors/ToolError";
import * as z from "zod";
import { launchChromium } from "./chromium";
import { startHeadlessApp, type HeadlessApp } from "./HeadlessApp";
import { pathJobSchema, runToolOnPaths, type PathJob } from "./runToolOnPaths";
import { launchWebKit } from "./webkit";

const USAGE = `Usage:
  npm run -s tool -- TOOL_ID FILE... --output-directory DIRECTORY [--options JSON] [--password TEXT] [--webkit]
  npm run -s tool -- --batch JOBS_FILE [--webkit]`;

function parseCommandLine(): { jobs: PathJob[]; usesWebKit: boolean } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      batch: { type: "string" },
      options: { type: "string", default: "{}" },
      password: { type: "string" },
      "output-directory": { type: "string" },
      webkit: { type: "boolean", default: false },
    },
  });
  const [toolId, ...inputPaths] = positionals;
  const jobs: unknown = values.batch
    ? JSON.parse(new TextDecoder().decode(readFileSync(values.batch)))
    : [
        {
          toolId,
          inputPaths,
          options: JSON.parse(values.options),
          password: values.password,
          outputDirectory: values["output-directory"],
        },
      ];
  return {
    jobs: z.array(pathJobSchema).parse(jobs),
    usesWebKit: values.webkit,
  };
}

async function runAndPrintJob(app: HeadlessApp, job: PathJob): Promise<void> {
  const startTime = performance.now();
  try {
    const { outputPaths, durationMs, report } = await runToolOnPaths(app, job);
    console.log(
      JSON.stringify({
        status: "succeeded",
        errorCode: null,
        outputPaths,
        durationMs,
      }),
    );
    if (report) console.error(`${job.toolId}: ${JSON.stringify(report)}`);
  } catch (thrown) {
    const { code, message } = toToolError(thrown);
    const durationMs = Math.round(performance.now() - startTime);
    console.log(
      JSON.stringify({
        status: "failed",
        errorCode: code,
        outputPaths: [],
        durationMs,
      }),
    );
    console.error(`${job.toolId}: ${message}`);
    process.exitCode = 1;
  }
}

async function main(): Promise<void> {
  // npm runs scripts in the package root; relative paths belong to the caller.
  process.chdir(process.env.INIT_CWD ?? ".");
  const { jobs, usesWebKit } = parseCommandLine();
  const app = await startHeadlessApp(
    await (usesWebKit ? launchWebKit() : launchChromium()),
  );
  for (const job of jobs) await runAndPrintJob(app, job);
  await app.close();
}

main().catch((error: unknown) => {
  console.error(
    `${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}\n\n${USAGE}`,
  );
  process.exit(2);
});
