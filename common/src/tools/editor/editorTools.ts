import * as z from "zod";
import { DOCUMENT_WORKER } from "../../bridge/protocol";
import {
  editOpSchema,
  hasFormLock,
  removesPageContent,
} from "../../editor/EditOp";
import { IMAGE_MIME_TYPES } from "../../images/imageTypes";
import type { InputInfo } from "../../model/files";
import { parsePageSelection } from "../../pages/pageRanges";
import {
  defineTool,
  type OptionIssue,
  type ToolDefinition,
} from "../ToolDefinition";
import type { ToolId } from "../toolIds";
import { captureIssue } from "../validateOptions";

const optionsSchema = z.object({
  editOps: z.array(editOpSchema).min(1),

  allowSignatureInvalidation: z.boolean().default(false),
});

export type EditorOptions = z.infer<typeof optionsSchema>;

function findIssues(
  { editOps }: EditorOptions,
  [input]: readonly InputInfo[],
): OptionIssue[] {
  const pageCount = input?.pageCount;
  if (!pageCount) return [];
  const lastPage = editOps.reduce(
    (maximum, { page }) => Math.max(maximum, page),
    1,
  );
  return captureIssue("editOps", () =>
    parsePageSelection(String(lastPage), pageCount),
  );
}

function defineEditorTool(id: ToolId): ToolDefinition<EditorOptions> {
  return defineTool({
    id,
    workerName: DOCUMENT_WORKER,
    attachmentTypes: IMAGE_MIME_TYPES,
    optionsSchema,
    findIssues,
    invalidatesSignature: ({ editOps }) =>
      hasFormLock(editOps) || editOps.some(removesPageContent),
  });
}

export const editorTools = (["edit", "sign", "fill-forms"] as const).map(
  defineEditorTool,
);
