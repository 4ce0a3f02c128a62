import { hasFormLock, removesPageContent } from "@sheaf/common/editor/EditOp";
import {
  editorTools,
  type EditorOptions,
} from "@sheaf/common/tools/editor/editorTools";
import type { RemovalReport } from "@sheaf/common/tools/removalReport";
import { flattenAnnotations } from "../../pdf/annotations/flattenAnnotations";
import { assertIsAppendable } from "../../pdf/objects/savePdfObjects";
import { getOpenDocument } from "../../pdf/PdfDocument";
import { assertSamePageSizes } from "../../pdf/removal/assertSamePageSizes";
import {
  bindOperation,
  type OperationInputs,
  type WorkerFunctions,
} from "../../worker/bindings";
import { getFileBytes } from "../../worker/fileCache";
import type { OperationContext } from "../../worker/OperationContext";
import { AdditionWriter } from "./AdditionWriter";
import { deleteAnnotations } from "./deleteAnnotations";
import { coverSeams } from "./coverSeams";
import { EditedDocument } from "./EditedDocument";
import { fillForm } from "./forms/fillForm";
import { flattenRemovedWidgets } from "./forms/flattenRemovedWidgets";
import { flattenWidgetFrames } from "./forms/flattenWidgetFrames";
import { narrowRemovals } from "./narrowRemovals";
import { planStages, type Stage } from "./planStages";
import { resolveDrawnOps } from "./resolveDrawnOps";

/** Runs first, because a white-out can remove the annotations and fields that these edits name. */
async function applyObjectEdits(
  document: EditedDocument,
  { editOps }: EditorOptions,
): Promise<void> {
  const locksForm = hasFormLock(editOps);
  const formValues = editOps.flatMap(({ type, payload }) =>
    type === "formValue" ? payload : [],
  );
  if (formValues.length > 0 || locksForm) {
    const { overwritesValue } = await fillForm(
      await document.getObjects(),
      formValues,
      { precedesFlattening: locksForm },
    );
    if (overwritesValue) document.requiresRewrite = !document.keepsSignature;
  }
  const deletions = editOps.filter(
    (editOp) => editOp.type === "deleteAnnotation",
  );
  if (deletions.length > 0) {
    deleteAnnotations(await document.getObjects(), deletions);
    document.requiresRewrite = !document.keepsSignature;
  }
  if (locksForm) {
    await flattenAnnotations(await document.getObjects(), {
      flattensFields: true,
      flattensAnnotations: false,
    });
    document.requiresRewrite = true;
  }
}

async function applyStage(
  document: EditedDocument,
  stage: Stage,
  context: OperationContext,
): Promise<void> {
  await document.applyRemovals(stage.removals);
  // Validators accept new annotations on a signed page, but not new page content.
  const additions = document.keepsSignature
    ? stage.additions.map(({ editOp }) => ({ editOp, isAnnotation: true }))
    : stage.additions;
  await new AdditionWriter(
    await document.getObjects(),
    additions,
    context,
  ).writeAdditions();
}

async function saveEdits(
  [input]: OperationInputs,
  options: EditorOptions,
  context: OperationContext,
): Promise<RemovalReport> {
  const source = await getOpenDocument(input, context);
  const document = new EditedDocument(
    input,
    await getFileBytes(input, context),
  );
  document.requiresRewrite = options.editOps.some(removesPageContent);
  if (document.keepsSignature && !options.allowSignatureInvalidation)
    assertIsAppendable(await document.getObjects());
  await applyObjectEdits(document, options);
  const drawnOps = resolveDrawnOps(options.editOps, source);
  const pdf = await document.getObjects();
  const changedPageIndexes = await flattenRemovedWidgets(pdf, options.editOps);
  if (!document.keepsSignature) flattenWidgetFrames(pdf, drawnOps);
  for (const stage of planStages(drawnOps)) {
    assertSamePageSizes(pdf, source, stage.removals);
    const removals = await narrowRemovals(
      pdf,
      source,
      stage.removals,
      changedPageIndexes,
    );
    const additions = coverSeams(source, stage.additions);
    await applyStage(document, { removals, additions }, context);
  }
  await document.writeOutput(context);
  return { rasterizedPageIndexes: [...document.rasterizedPageIndexes] };
}

export const editorOperations: WorkerFunctions = Object.assign(
  {},
  ...editorTools.map((tool) => bindOperation(tool, saveEdits)),
);
