import type { ErrorCode } from "../errors/errorCodes";
import type { ToolId } from "../tools/toolIds";

export type JobStatus =
  "queued" | "running" | "succeeded" | "failed" | "cancelled";

/** Option values before validation, by option name. */
export type OptionValues = Record<string, unknown>;

/** Held in memory only: `options` can contain passwords and search terms. */
export interface Job {
  id: string;
  toolId: ToolId;
  inputIds: string[];
  options: OptionValues;
  status: JobStatus;
  /** An integer from 0 to 100. */
  progress: number;
  errorCode: ErrorCode | null;
  startedAt: string | null;
  finishedAt: string | null;
}

export type ProgressStep = "reading" | "uploading" | "processing" | "writing";

/** Counts pages or files when processing, and bytes in the other steps. */
export interface StepProgress {
  step: ProgressStep;
  completedCount: number;
  totalCount: number;
}
