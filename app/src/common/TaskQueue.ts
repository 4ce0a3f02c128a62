/** Runs tasks one at a time, in call order. A failed task does not stop the later ones. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  enqueueTask(task: () => Promise<void> | void): Promise<void> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  async waitForQueuedTasks(): Promise<void> {
    await this.lastTask;
  }
}
