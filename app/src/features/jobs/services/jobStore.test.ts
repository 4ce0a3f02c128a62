import { ToolError } from "@sheaf/common/errors/ToolError";
import { dismissJob, startJob, useJobStore } from "./jobStore";
import { runJob } from "./runJob";

jest.mock("./runJob", () => ({ runJob: jest.fn() }));
jest.mock("../../files/services/historyStore", () => ({
  addHistoryEntry: jest.fn(),
}));

const REQUEST = {
  tool: { id: "merge" },
  inputs: [],
  attachments: [],
  options: {},
};

beforeEach(() => {
  dismissJob();
  runJob.mockReset();
});

test("a double tap on Run starts one Job", async () => {
  await Promise.all([startJob({}, REQUEST), startJob({}, REQUEST)]);

  expect(runJob).toHaveBeenCalledTimes(1);
});

test("a failed Job records its error code", async () => {
  runJob.mockRejectedValue(new ToolError("STORAGE_FULL", "freeBytes is 0"));

  await startJob({}, REQUEST);

  expect(useJobStore.getState().active.job).toMatchObject({
    status: "failed",
    errorCode: "STORAGE_FULL",
  });
});

test("progress never decreases", () => {
  void startJob({}, REQUEST);
  const { onProgress } = runJob.mock.lastCall[3];

  onProgress({ step: "processing", completedCount: 4, totalCount: 5 });
  onProgress({ step: "reading", completedCount: 1, totalCount: 2 });

  expect(useJobStore.getState().active.job.progress).toBe(70);
});

test("dismissing a running Job aborts its signal", () => {
  void startJob({}, REQUEST);

  dismissJob();

  expect(runJob.mock.lastCall[3].signal.aborted).toBe(true);
});
