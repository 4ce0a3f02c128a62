import { toToolError, type ToolError } from "@sheaf/common/errors/ToolError";
import { createUuid } from "@sheaf/common/model/createUuid";
import { getTotalBytes } from "@sheaf/common/model/files";
import type { Job, JobStatus, StepProgress } from "@sheaf/common/model/job";
import { create } from "zustand";
import type { TaskControls } from "../../../services/engine/EngineTask";
import { addHistoryEntry } from "../../files/services/historyStore";
import { getProgressPercent } from "./getProgressPercent";
import {
  runJob,
  type JobRequest,
  type JobResult,
  type JobServices,
} from "./runJob";

export interface StartRequest extends JobRequest {
  /** Called once the outputs are in the history. */
  onSuccess?(): void;
}

export interface ActiveJob {
  job: Job;
  request: StartRequest;
  stepProgress: StepProgress | null;
  error: ToolError | null;
  abortController: AbortController;
}

/** Holds the one Job that the Progress screen shows. */
export const useJobStore = create<{ active: ActiveJob | null }>(() => ({
  active: null,
}));

function updateJob(
  jobId: string,
  getChanges: (job: Job) => Partial<ActiveJob>,
): void {
  const { active } = useJobStore.getState();
  if (active?.job.id === jobId)
    useJobStore.setState({ active: { ...active, ...getChanges(active.job) } });
}

function finishJob(
  jobId: string,
  status: JobStatus,
  error: ToolError | null,
): void {
  updateJob(jobId, (job) => ({
    error,
    job: {
      ...job,
      status,
      progress: error ? job.progress : 100,
      errorCode: error?.code ?? null,
      finishedAt: new Date().toISOString(),
    },
  }));
}

/** Runs a Job and adds its outputs to the history, with no Progress screen. */
export async function runAndRecordJob(
  services: JobServices,
  id: string,
  request: JobRequest,
  controls?: TaskControls,
): Promise<JobResult> {
  const result = await runJob(services, id, request, controls);
  await addHistoryEntry(services.files, {
    ...result,
    id,
    toolId: request.tool.id,
    createdAt: new Date().toISOString(),
    inputBytes: getTotalBytes(request.inputs),
    isSaved: false,
  });
  return result;
}

async function executeJob(
  services: JobServices,
  { job: { id }, request, abortController }: ActiveJob,
): Promise<void> {
  const onProgress = (stepProgress: StepProgress): void =>
    updateJob(id, (job) => ({
      stepProgress,
      job: {
        ...job,
        progress: Math.max(job.progress, getProgressPercent(stepProgress)),
      },
    }));

  updateJob(id, (job) => ({
    job: { ...job, status: "running", startedAt: new Date().toISOString() },
  }));
  try {
    await runAndRecordJob(services, id, request, {
      signal: abortController.signal,
      onProgress,
    });
    finishJob(id, "succeeded", null);
    request.onSuccess?.();
  } catch (thrown) {
    const error = toToolError(thrown);
    finishJob(
      id,
      abortController.signal.aborted ? "cancelled" : "failed",
      error,
    );
  }
}

function isJobRunning(): boolean {
  return useJobStore.getState().active?.job.status === "running";
}

/** Resolves when the Job ends. While one is running, it starts no other. */
export async function startJob(
  services: JobServices,
  request: StartRequest,
): Promise<void> {
  if (isJobRunning()) return;
  const job: Job = {
    id: createUuid(),
    toolId: request.tool.id,
    inputIds: request.inputs.map(({ id }) => id),
    options: request.options,
    status: "queued",
    progress: 0,
    errorCode: null,
    startedAt: null,
    finishedAt: null,
  };
  const active = {
    job,
    request,
    stepProgress: null,
    error: null,
    abortController: new AbortController(),
  };
  useJobStore.setState({ active });
  await executeJob(services, active);
}

/** Cancels the Job if it is running, and drops its options and passwords from memory. */
export function dismissJob(): void {
  useJobStore.getState().active?.abortController.abort();
  useJobStore.setState({ active: null });
}
