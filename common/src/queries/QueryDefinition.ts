import { DOCUMENT_WORKER } from "../bridge/protocol";

/** A read-only request about one file, answered by a long-lived worker. */
export interface QueryDefinition<Params, Result> {
  queryName: string;
  workerName: string;
  /** Never set: it carries the two type parameters. */
  signature?: (params: Params) => Result;
}

/** `Params` and `Result` cross the bridge as JSON. */
export function defineQuery<Params, Result>(
  queryName: string,
  workerName: string = DOCUMENT_WORKER,
): QueryDefinition<Params, Result> {
  return { queryName, workerName };
}
