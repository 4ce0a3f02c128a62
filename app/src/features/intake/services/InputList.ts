import { ToolError, toToolError } from "@sheaf/common/errors/ToolError";
import type { InputFile } from "@sheaf/common/model/files";
import {
  findInputError,
  type InputRules,
} from "@sheaf/common/tools/validateInputs";
import { createStore } from "zustand/vanilla";
import type { FileIntake } from "./FileIntake";
import { importSource, type FileSource } from "./importSource";

export interface InputListRules extends InputRules {
  maxInputs: number;
}

export interface IntakeFailure {
  fileName: string;
  error: ToolError;
  /** The rejected file, when another tool could take it. */
  file?: InputFile;
}

export interface PendingImport {
  fileName: string;
  fraction: number;
}

export interface InputListState {
  inputs: InputFile[];
  pendingImport: PendingImport | null;
  failures: IntakeFailure[];
}

/** The files chosen on one screen. It holds a reference to each until `dispose`. */
export class InputList {
  readonly store = createStore<InputListState>(() => ({
    inputs: [],
    pendingImport: null,
    failures: [],
  }));
  private abortController = new AbortController();

  constructor(
    private readonly intake: FileIntake,
    private readonly rules: InputListRules,
  ) {}

  /** A rejected file does not affect the others. With `maxInputs` 1, a valid file replaces the current one. */
  async addSources(sources: readonly FileSource[]): Promise<void> {
    if (sources.length === 0) return;
    const { signal } = this.abortController;
    this.clearFailures();
    let handledCount = 0;
    for (const source of sources) {
      if (signal.aborted) break;
      if (this.isFull()) {
        const { maxInputs } = this.rules;
        this.addFailure({
          fileName: source.name,
          error: new ToolError(
            "TOO_MANY_INPUTS",
            `input count exceeds maxInputs ${maxInputs}`,
            { maximum: maxInputs },
          ),
        });
        break;
      }
      await this.addSource(source, signal);
      handledCount++;
    }
    if (!signal.aborted) this.store.setState({ pendingImport: null });
    for (const source of sources.slice(handledCount))
      if (!("id" in source)) await this.intake.deleteTemporaryCopy(source);
  }

  removeInput(file: InputFile): void {
    const { inputs } = this.store.getState();
    if (!inputs.includes(file)) return;
    this.store.setState({ inputs: inputs.filter((input) => input !== file) });
    void this.intake.releaseFile(file);
  }

  reorderInputs(ordered: InputFile[]): void {
    // An import can finish during the drag that produced `ordered`.
    const added = this.store
      .getState()
      .inputs.filter((input) => !ordered.includes(input));
    this.store.setState({ inputs: [...ordered, ...added] });
  }

  /** Has no effect on a file that is not in the list. */
  moveInput(file: InputFile, targetIndex: number): void {
    const { inputs } = this.store.getState();
    if (!inputs.includes(file)) return;
    const ordered = inputs.filter((input) => input !== file);
    ordered.splice(Math.max(targetIndex, 0), 0, file);
    this.store.setState({ inputs: ordered });
  }

  addFailure(failure: IntakeFailure): void {
    this.store.setState(({ failures }) => ({
      failures: [...failures, failure],
    }));
  }

  dispose(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
    this.store.setState({ pendingImport: null });
    this.clearFailures();
    this.removeAllInputs();
  }

  private async addSource(
    source: FileSource,
    signal: AbortSignal,
  ): Promise<void> {
    const fileName = source.name;
    const reportFraction = (fraction: number): void =>
      this.store.setState({ pendingImport: { fileName, fraction } });
    reportFraction(0);
    try {
      const file = await importSource(this.intake, source, {
        signal,
        inputTypes: this.rules.inputTypes,
        onProgress: ({ completedCount, totalCount }) =>
          reportFraction(completedCount / totalCount),
      });
      const error = findInputError(file, this.rules);
      if (signal.aborted) await this.intake.releaseFile(file);
      else if (error) this.addFailure({ fileName, error, file });
      else this.addInput(file);
    } catch (thrown) {
      const error = toToolError(thrown);
      if (error.code !== "CANCELLED") this.addFailure({ fileName, error });
    }
  }

  private addInput(file: InputFile): void {
    if (this.rules.maxInputs === 1) this.removeAllInputs();
    this.store.setState(({ inputs }) => ({ inputs: [...inputs, file] }));
  }

  private isFull(): boolean {
    const { maxInputs } = this.rules;
    return maxInputs > 1 && this.store.getState().inputs.length >= maxInputs;
  }

  private removeAllInputs(): void {
    for (const input of this.store.getState().inputs) this.removeInput(input);
  }

  private clearFailures(): void {
    for (const { file } of this.store.getState().failures) {
      if (file) void this.intake.releaseFile(file);
    }
    this.store.setState({ failures: [] });
  }
}
