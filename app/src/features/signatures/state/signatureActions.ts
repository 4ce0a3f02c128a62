import { findTextTargetQuery } from "@sheaf/common/queries/editorQueries";
import { playHaptic } from "../../../common/haptics";
import type { PagePoint } from "../../../common/pageCanvas/canvasLayout";
import { createObject } from "../../editor/model/EditorObject";
import {
  getObjects,
  placeObject,
  setSelection,
} from "../../editor/state/actions";
import type { Editor } from "../../editor/state/Editor";
import { listPageTargets } from "../../forms/model/fieldTargets";
import { listEmptyFields } from "../../forms/model/listEmptyFields";
import { getRemainingFields } from "../../forms/state/getRemainingFields";
import {
  getSignatureRect,
  type SignatureTarget,
} from "../model/signaturePlacement";
import {
  selectCurrentSignature,
  useSignatureStore,
  type SignatureDraft,
} from "../services/signatureStore";

/** Returns the first unsigned signature field of the page in view, or else the middle of the view. */
export function getDefaultTarget(editor: Editor): SignatureTarget {
  const center = editor.canvas.locateCenter();
  const emptyFields = listEmptyFields(
    getRemainingFields(editor),
    getObjects(editor),
  );
  const target = listPageTargets(emptyFields, center.pageIndex).find(
    ({ field }) => field.kind === "signature",
  );
  return target
    ? { kind: "field", ...target.widget }
    : { kind: "point", ...center };
}

export function addSignature(
  editor: Editor,
  { outline, color }: SignatureDraft,
  target: SignatureTarget,
): void {
  const { canvas } = editor;
  const { pageIndex } = target;
  const rect = getSignatureRect(outline, target, canvas.getPageSize(pageIndex));
  const payload = { outline, color };
  placeObject(
    editor,
    createObject({ type: "signature", page: pageIndex + 1, rect, payload }),
  );
  canvas.revealRect(pageIndex, rect);
  playHaptic("tick");
}

export function openSignaturePad(
  editor: Editor,
  target: SignatureTarget,
): void {
  setSelection(editor, null);
  editor.store.setState({ signaturePadTarget: target });
}

/** Adds the signature that was used last, or opens the pad if none is saved. */
export function requestSignature(
  editor: Editor,
  target: SignatureTarget,
): void {
  const signature = selectCurrentSignature(useSignatureStore.getState());
  if (signature) addSignature(editor, signature, target);
  else openSignaturePad(editor, target);
}

/** A tap beside a selected object only deselects it, so that it never adds a second signature by accident. */
export async function handleSignTap(
  editor: Editor,
  tap: PagePoint,
): Promise<void> {
  if (editor.store.getState().selection) return setSelection(editor, null);
  const { pageIndex, ...point } = tap;
  const hit = await editor.queries.fetchResult(findTextTargetQuery, {
    pageIndex,
    point,
  });
  requestSignature(
    editor,
    hit?.kind === "ruledLine"
      ? { kind: "line", line: hit.line, ...tap }
      : { kind: "point", ...tap },
  );
}
