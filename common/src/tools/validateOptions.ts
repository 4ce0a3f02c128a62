import type * as z from "zod";
import { isErrorCode, type ErrorCode } from "../errors/errorCodes";
import {
  serializeError,
  ToolError,
  type ErrorDetails,
} from "../errors/ToolError";
import type { InputInfo } from "../model/files";
import type { OptionValues } from "../model/job";
import { parsePageSelection } from "../pages/pageRanges";
import type { OptionIssue, ToolDefinition } from "./ToolDefinition";

function classifySchemaIssue(
  issue: z.core.$ZodIssue,
): [ErrorCode, ErrorDetails] {
  if (issue.code === "too_small" && issue.origin === "number") {
    return ["VALUE_TOO_SMALL", { minimum: Number(issue.minimum) }];
  }
  if (issue.code === "too_big" && issue.origin === "number") {
    return ["VALUE_TOO_LARGE", { maximum: Number(issue.maximum) }];
  }
  return ["INVALID_OPTION", {}];
}

function toOptionIssue(issue: z.core.$ZodIssue): OptionIssue {
  const [defaultCode, details] = classifySchemaIssue(issue);
  return {
    optionName: String(issue.path[0] ?? ""),
    code: isErrorCode(issue.message) ? issue.message : defaultCode,
    message: `option ${issue.path.join(".")}: ${issue.message}`,
    details,
  };
}

/** Returns every reason why `tool` cannot run with `values` on `inputs`. */
export function findOptionIssues<Options>(
  tool: ToolDefinition<Options>,
  values: OptionValues,
  inputs: readonly InputInfo[],
): OptionIssue[] {
  const parsed = tool.optionsSchema.safeParse(values);
  return parsed.success
    ? tool.findIssues(parsed.data, inputs)
    : parsed.error.issues.map(toOptionIssue);
}

/** Returns `values` with defaults applied, or throws the first issue. */
export function parseOptions<Options>(
  tool: ToolDefinition<Options>,
  values: OptionValues,
  inputs: readonly InputInfo[],
): Options {
  const [issue] = findOptionIssues(tool, values, inputs);
  if (issue) throw new ToolError(issue.code, issue.message, issue.details);
  return tool.optionsSchema.parse(values);
}

/** Returns the error that `check` throws, if any, as an issue of `optionName`. */
export function captureIssue(
  optionName: string,
  check: () => unknown,
): OptionIssue[] {
  try {
    check();
    return [];
  } catch (error) {
    return [{ optionName, ...serializeError(error) }];
  }
}

/** Returns the issue that `check` throws for the input's page count, once an input is chosen. */
export function findPageCountIssues(
  optionName: string,
  [input]: readonly InputInfo[],
  check: (pageCount: number) => unknown,
): OptionIssue[] {
  const pageCount = input?.pageCount;
  return pageCount ? captureIssue(optionName, () => check(pageCount)) : [];
}

/** A `findIssues` for tools whose blank `pageRanges` option means every page. */
export function findPageSelectionIssues(
  { pageRanges }: { pageRanges: string },
  inputs: readonly InputInfo[],
): OptionIssue[] {
  return findPageCountIssues("pageRanges", inputs, (pageCount) =>
    parsePageSelection(pageRanges, pageCount),
  );
}
