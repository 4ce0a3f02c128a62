import type { InputFile } from "@sheaf/common/model/files";
import type { OptionValues } from "@sheaf/common/model/job";
import type {
  OptionIssue,
  ToolDefinition,
} from "@sheaf/common/tools/ToolDefinition";
import { findOptionIssues } from "@sheaf/common/tools/validateOptions";
import { useCallback, useMemo, useState } from "react";
import * as z from "zod";
import type { InputListState } from "../../intake/services/InputList";
import { useStartJob } from "../../jobs/hooks/useStartJob";

type AttachmentList = Pick<InputListState, "inputs" | "pendingImport">;

export interface ToolForm {
  /** The defaults, overlaid with the user's edits, except those of hidden fields. They may be invalid. */
  values: OptionValues;
  issues: OptionIssue[];
  attachments: InputFile[];
  canRun: boolean;
  isEdited(optionName: string): boolean;
  /** Its identity is stable. */
  setValues(changes: OptionValues): void;
  /** Called by `useAttachmentList`. */
  setAttachmentList(list: AttachmentList): void;
  /** Starts the Job with `values`, overlaid with `overrides`. */
  runTool(overrides?: OptionValues, onSuccess?: () => void): void;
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

/** An invalid value in a hidden field would otherwise disable Run. */
function resetHiddenFields(
  tool: ToolDefinition,
  inputs: readonly InputFile[],
  values: OptionValues,
  defaults: OptionValues,
): OptionValues {
  const hiddenDefaults = tool.fields
    .filter((field) => field.isVisible?.(values, inputs) === false)
    .map(({ name }) => [name, defaults[name]] as const);
  return { ...values, ...Object.fromEntries(hiddenDefaults) };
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
  const [{ inputs: attachments, pendingImport }, setAttachmentList] =
    useState<AttachmentList>({ inputs: [], pendingImport: null });
  const hasEnoughInputs = inputs.length >= tool.minInputs;
  const values = useMemo(
    () => resetHiddenFields(tool, inputs, { ...defaults, ...edits }, defaults),
    [tool, inputs, defaults, edits],
  );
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
    canRun: hasEnoughInputs && issues.length === 0 && pendingImport === null,
    isEdited: (optionName) => optionName in edits,
    setValues,
    setAttachmentList,
    runTool: (overrides, onSuccess) =>
      startJob({
        tool,
        inputs,
        attachments,
        options: { ...values, ...overrides },
        onSuccess,
      }),
  };
}
