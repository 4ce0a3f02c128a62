import type { InputFile } from "@sheaf/common/model/files";
import type { OptionValues } from "@sheaf/common/model/job";
import type {
  OptionIssue,
  ToolDefinition,
} from "@sheaf/common/tools/ToolDefinition";
import { findOptionIssues } from "@sheaf/common/tools/validateOptions";
import { useCallback, useMemo, useState } from "react";
import * as z from "zod";
import { useStartJob } from "../../jobs/hooks/useStartJob";

export interface ToolForm {
  /** The defaults, overlaid with the user's edits. They may be invalid. */
  values: OptionValues;
  issues: OptionIssue[];
  attachments: InputFile[];
  canRun: boolean;
  isEdited(optionName: string): boolean;
  /** Its identity is stable. */
  setValues(changes: OptionValues): void;
  setAttachments(attachments: InputFile[]): void;
  /** Starts the Job with `values`, overlaid with `overrides`. */
  runTool(overrides?: OptionValues): void;
}

function getDefaultOptions(schema: z.ZodType<OptionValues>): OptionValues {
  if (!(schema instanceof z.ZodObject)) return schema.safeParse({}).data ?? {};
  // Parsed one by one, since a required option would fail the whole object.
  return Object.fromEntries(
    Object.entries<z.ZodType>(schema.shape).map(([name, option]) => [
      name,
      option.safeParse(undefined).data,
    ]),
  );
}

export function useToolForm(
  tool: ToolDefinition,
  inputs: InputFile[],
  initialOptions?: OptionValues,
): ToolForm {
  const startJob = useStartJob();
  const [defaults] = useState(() => ({
    ...getDefaultOptions(tool.optionsSchema),
    ...initialOptions,
  }));
  const [edits, setEdits] = useState<OptionValues>({});
  const [attachments, setAttachments] = useState<InputFile[]>([]);
  const hasEnoughInputs = inputs.length >= tool.minInputs;
  const values = useMemo(() => ({ ...defaults, ...edits }), [defaults, edits]);
  const issues = useMemo(
    () => (hasEnoughInputs ? findOptionIssues(tool, values, inputs) : []),
    [hasEnoughInputs, tool, values, inputs],
  );
  const setValues = useCallback(
    (changes: OptionValues) =>
      setEdits((previous) => ({ ...previous, ...changes })),
    [],
  );

  return {
    values,
    issues,
    attachments,
    canRun: hasEnoughInputs && issues.length === 0,
    isEdited: (optionName) => optionName in edits,
    setValues,
    setAttachments,
    runTool: (overrides) =>
      startJob({
        tool,
        inputs,
        attachments,
        options: { ...values, ...overrides },
      }),
  };
}
