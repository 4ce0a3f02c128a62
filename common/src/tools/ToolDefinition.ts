import type * as z from "zod";
import type { SerializedError } from "../errors/ToolError";
import { MIME_TYPES } from "../mimeTypes";
import type { InputInfo } from "../model/files";
import type { OptionValues } from "../model/job";
import type { OptionField } from "./OptionField";
import { CATEGORY_BY_TOOL_ID, type ToolCategory, type ToolId } from "./toolIds";

/** A reason why a tool cannot run, shown beside the field `optionName`. */
export interface OptionIssue extends SerializedError {
  optionName: string;
}

export interface ToolDefinition<Options = OptionValues> {
  id: ToolId;
  category: ToolCategory;
  /** Accepted MIME types. */
  inputTypes: readonly string[];
  minInputs: number;
  maxInputs: number;
  /** Accepted MIME types of auxiliary files, such as a watermark's picture. */
  attachmentTypes: readonly string[];
  /** Whether the tool takes a PDF that does not open. */
  acceptsCorruptPdf: boolean;
  outputType: string;
  /** Whether the tool needs the server. */
  remote: boolean;
  /** The entry in engine/src/workers that runs the tool; null if it has no operation. */
  workerName: string | null;
  /** A check whose `error` is an ErrorCode fails with that code. */
  optionsSchema: z.ZodType<Options>;
  fields: readonly OptionField<Options>[];
  /** Checks the rules that depend on the inputs or on several options. */
  findIssues(options: Options, inputs: readonly InputInfo[]): OptionIssue[];
  /** Whether the output replaces the bytes that a digital signature covers. */
  invalidatesSignature(options: Options): boolean;
}

type ToolSpecification<Options> = Pick<
  ToolDefinition<Options>,
  "id" | "workerName" | "optionsSchema"
> &
  Partial<Omit<ToolDefinition<Options>, "category">>;

/** The defaults describe a local tool that rewrites one PDF. */
export function defineTool<Options>(
  specification: ToolSpecification<Options>,
): ToolDefinition<Options> {
  const outputType = specification.outputType ?? MIME_TYPES.pdf;
  return {
    category: CATEGORY_BY_TOOL_ID[specification.id],
    inputTypes: [MIME_TYPES.pdf],
    minInputs: 1,
    maxInputs: 1,
    attachmentTypes: [],
    acceptsCorruptPdf: false,
    outputType,
    remote: false,
    fields: [],
    findIssues: () => [],
    invalidatesSignature: () => outputType === MIME_TYPES.pdf,
    ...specification,
  };
}
