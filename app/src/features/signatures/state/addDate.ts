import { getLocales } from "expo-localization";
import { playHaptic } from "../../../common/haptics";
import {
  withPayload,
  type EditorObject,
} from "../../editor/model/EditorObject";
import {
  getObjects,
  placeObject,
  setSelection,
} from "../../editor/state/actions";
import type { Editor } from "../../editor/state/Editor";
import { getSelectedObject } from "../../editor/state/editorStore";
import { fitTextBox } from "../../editor/text/fitTextBox";
import { getTextStyle } from "../../editor/text/handleTextTap";
import {
  createFreeText,
  createTextOnRule,
} from "../../editor/text/textPlacement";
import { setFieldValue } from "../../forms/state/fieldActions";
import { formatSigningDate } from "../model/formatSigningDate";
import { findDateField, findDateLine } from "./findDateTarget";

type SignatureObject = EditorObject<"signature">;

function formatToday(hint?: string): string {
  return formatSigningDate(new Date(), getLocales()[0].languageTag, hint);
}

/** Returns the selected signature, or else the newest one on the page in view. */
function findSignatureToDate(editor: Editor): SignatureObject | undefined {
  const selected = getSelectedObject(editor.store.getState());
  if (selected?.type === "signature") return selected;
  const page = editor.canvas.locateCenter().pageIndex + 1;
  return getObjects(editor)
    .filter((object) => object.type === "signature")
    .filter((signature) => signature.page === page)
    .at(-1);
}

/** Resolves with whether the form has a field that takes the date. */
async function fillDateField(
  editor: Editor,
  signature: SignatureObject,
): Promise<boolean> {
  const target = await findDateField(editor, signature);
  if (!target) return false;
  const { field, widget, label } = target;
  const text = formatToday(field.datePattern ?? label);
  if (text.length > (field.maxLength ?? Infinity)) return false;
  setFieldValue(editor, target, text);
  setSelection(editor, null);
  editor.canvas.revealRect(widget.pageIndex, widget.rect);
  return true;
}

async function createTextBeside(
  editor: Editor,
  signature: SignatureObject,
): Promise<EditorObject<"text">> {
  const { page, rect, payload } = signature;
  const pageIndex = page - 1;
  const style = {
    ...getTextStyle(editor, pageIndex),
    color: payload.color,
    align: "left" as const,
  };
  const dateLine = await findDateLine(editor, signature);
  if (dateLine)
    return createTextOnRule({ ...dateLine, pageIndex }, style, dateLine, []);
  const x = rect.x + rect.w + style.fontSize;
  return createFreeText({ pageIndex, x, y: rect.y + rect.h / 2 }, style);
}

/** Writes today's date where the page asks for it beside the signature, or else in the middle of the view. */
export async function addDate(editor: Editor): Promise<void> {
  playHaptic("tick");
  const signature = findSignatureToDate(editor);
  if (signature && (await fillDateField(editor, signature))) return;
  const center = editor.canvas.locateCenter();
  const blank = signature
    ? await createTextBeside(editor, signature)
    : createFreeText(center, getTextStyle(editor, center.pageIndex));
  const date = await fitTextBox(
    editor,
    withPayload<"text">(blank, { text: formatToday() }),
  );
  placeObject(editor, date);
  editor.canvas.revealRect(date.page - 1, date.rect);
}
