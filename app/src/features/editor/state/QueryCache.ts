import type { InputFile } from "@sheaf/common/model/files";
import type { QueryDefinition } from "@sheaf/common/queries/QueryDefinition";
import type { EngineClient } from "../../../services/engine/EngineClient";

const MAX_ENTRY_COUNT = 1000;

interface Entry<Result> {
  promise: Promise<Result>;
  result?: Result;
}

/** Remembers query results for one file, so that a page that scrolls back into view draws at once. */
export class QueryCache {
  /** Oldest first. */
  private readonly entries = new Map<string, Entry<unknown>>();

  constructor(
    private readonly engine: EngineClient,
    private readonly file: InputFile,
  ) {}

  /** Bypasses the cache, for a result that is too large to keep. */
  runQuery<Params, Result>(
    query: QueryDefinition<Params, Result>,
    params: Params,
  ): Promise<Result> {
    return this.engine.runQuery(query, this.file, params);
  }

  getResult<Params, Result>(
    query: QueryDefinition<Params, Result>,
    params: Params,
  ): Result | undefined {
    return this.entries.get(query.queryName + JSON.stringify(params))
      ?.result as Result | undefined;
  }

  fetchResult<Params, Result>(
    query: QueryDefinition<Params, Result>,
    params: Params,
  ): Promise<Result> {
    const key = query.queryName + JSON.stringify(params);
    const cached = this.entries.get(key) as Entry<Result> | undefined;
    if (cached) return cached.promise;

    const entry: Entry<Result> = {
      promise: this.runQuery(query, params),
    };
    entry.promise.then(
      (result) => (entry.result = result),
      () => this.entries.delete(key),
    );
    const [oldestKey] = this.entries.keys();
    if (oldestKey && this.entries.size >= MAX_ENTRY_COUNT)
      this.entries.delete(oldestKey);
    this.entries.set(key, entry);
    return entry.promise;
  }
}
