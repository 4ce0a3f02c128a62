import { getPoolSize } from "../messaging/poolSize";
import type { FunctionCall } from "../messaging/workerProtocol";
import { terminateWorker, type EngineWorker } from "./EngineWorker";

interface PoolMember {
  worker: Promise<EngineWorker>;
  pendingCount: number;
}

/** Distributes one task's calls over workers that are started on demand. */
export class WorkerPool {
  private readonly members: PoolMember[] = [];

  constructor(private readonly createWorker: () => Promise<EngineWorker>) {}

  async runFunction(call: FunctionCall, taskId: string): Promise<unknown> {
    const member = this.selectMember();
    member.pendingCount++;
    try {
      return await (await member.worker).call("runFunction", call, taskId);
    } finally {
      member.pendingCount--;
    }
  }

  terminate(): void {
    for (const { worker } of this.members) terminateWorker(worker);
  }

  private selectMember(): PoolMember {
    const [leastBusy] = this.members.sort(
      (first, second) => first.pendingCount - second.pendingCount,
    );
    const isFull = this.members.length >= getPoolSize();
    if (leastBusy && (leastBusy.pendingCount === 0 || isFull)) return leastBusy;
    const member = { worker: this.createWorker(), pendingCount: 0 };
    this.members.push(member);
    return member;
  }
}
