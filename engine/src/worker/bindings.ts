import type {
  OperationRequest,
  OperationResult,
  QueryRequest,
} from "@sheaf/common/bridge/protocol";
import type { InputInfo } from "@sheaf/common/model/files";
import type { QueryDefinition } from "@sheaf/common/queries/QueryDefinition";
import type { ToolDefinition } from "@sheaf/common/tools/ToolDefinition";
import { parseOptions } from "@sheaf/common/tools/validateOptions";
import { OperationContext } from "./OperationContext";
import type { TaskContext } from "./TaskContext";

/** The functions that a worker serves, by name. */
export type WorkerFunctions = Record<
  string,
  (params: never, context: TaskContext) => unknown
>;

/** The app has checked the count against the tool's minInputs and maxInputs. */
export type OperationInputs = readonly [InputInfo, ...InputInfo[]];

/** The value that an operation resolves with becomes the Job's report. */
type Operation<Options> = (
  inputs: OperationInputs,
  options: Options,
  context: OperationContext,
) => Promise<unknown>;

type QueryHandler<Params, Result> = (
  file: InputInfo,
  params: Params,
  context: TaskContext,
  attachments: readonly InputInfo[],
) => Promise<Result>;

export function bindOperation<Options>(
  tool: ToolDefinition<Options>,
  operation: Operation<Options>,
): WorkerFunctions {
  return {
    async [tool.id](
      request: OperationRequest,
      { taskId }: TaskContext,
    ): Promise<OperationResult> {
      const options = parseOptions(tool, request.options, request.inputs);
      const context = new OperationContext(taskId, request);
      const report = await operation(
        request.inputs as [InputInfo],
        options,
        context,
      );
      return { outputs: context.outputs, report: report ?? null };
    },
  };
}

export function bindQuery<Params, Result>(
  query: QueryDefinition<Params, Result>,
  handler: QueryHandler<Params, Result>,
): WorkerFunctions {
  return {
    [query.queryName]: ({ file, params, attachments }: QueryRequest, context) =>
      handler(file, params as Params, context, attachments),
  };
}
