import { DOCUMENT_WORKER } from "@sheaf/common/bridge/protocol";
import { EngineWorker } from "./EngineWorker";
import { OperationRunner } from "./OperationRunner";
import { QueryWorkers } from "./QueryWorkers";

class FakeWorker {
  static latest;

  constructor() {
    FakeWorker.latest = this;
  }

  postMessage({ id }) {
    this.onmessage({ data: { type: "result", id, body: "done" } });
  }

  terminate() {}
}

test.each([DOCUMENT_WORKER, "merge"])(
  "a Job succeeds after the idle %s worker crashed",
  async (workerName) => {
    Object.assign(globalThis, { Worker: FakeWorker, ImageBitmap: class {} });
    const createWorker = async () => new EngineWorker("worker.js", {});
    const runner = new OperationRunner(
      createWorker,
      new QueryWorkers(createWorker),
    );
    const task = {
      id: "job",
      signal: new AbortController().signal,
      preloadedFiles: new Map(),
    };
    await runner.prepareWorker(workerName);

    FakeWorker.latest.onerror({ message: "out of memory" });

    const request = { toolId: "merge", inputs: [{ id: "file", sizeBytes: 1 }] };
    expect(await runner.runOperation("merge", request, task)).toBe("done");
  },
);
