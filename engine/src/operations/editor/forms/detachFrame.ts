import { PdfDict, PdfName, type PdfRef } from "@libpdf/core";
import { isEmptyValue } from "@sheaf/common/forms/fieldValues";
import { isToggleField } from "@sheaf/common/forms/FormField";
import { findAppearance } from "../../../pdf/annotations/readAnnotations";
import {
  OFF_STATE,
  type AcroField,
  type AcroWidget,
} from "../../../pdf/forms/AcroField";
import type { ObjectModel } from "../../../pdf/objects/ObjectModel";
import { getResolver } from "../../../pdf/objects/readObjects";
import { createAppearance } from "./createAppearance";
import { drawToggle } from "./drawToggle";
import { readOperators, rewriteAppearance } from "./rewriteAppearance";

/** An appearance draws its background and border before its value. */
const FRAME_OPERATORS = /^[^]*?(?=\/Tx\s+BMC|\bBT\b)/;
const PATH_PAINTING_OPERATOR = /\s(?:[fFbB]\*?|[sS])(?=\s|$)/g;
/** The /MK entries from which a reader would draw the frame again. */
const FRAME_KEYS = ["BG", "BC"];
const BUTTON_FACE_KEYS = [...FRAME_KEYS, "CA", "RC", "AC", "I", "RI", "IX"];

function setAppearance(widget: PdfDict, normal: PdfRef): PdfDict {
  widget.set("AP", PdfDict.of({ N: normal }));
  return widget;
}

function removePainting(operators: string): string {
  return operators.replace(PATH_PAINTING_OPERATOR, " n");
}

function copyInState(widget: PdfDict, state: string): PdfDict {
  const copy = new PdfDict(widget);
  copy.set("AS", PdfName.of(state));
  return copy;
}

function deleteCharacteristics(
  pdf: ObjectModel,
  widget: PdfDict,
  keys: readonly string[],
): void {
  // Widgets can share one /MK.
  const characteristics = new PdfDict(widget.getDict("MK", getResolver(pdf)));
  for (const key of keys) characteristics.delete(key);
  widget.set("MK", characteristics);
}

/** Leaves `widget` blank, and returns a copy that has its appearance, or null if that is blank already. */
function detachAppearance(pdf: ObjectModel, widget: PdfDict): PdfDict | null {
  const appearance = findAppearance(pdf, widget);
  if (!appearance || readOperators(pdf, appearance.stream) === "") return null;
  const copy = new PdfDict(widget);
  setAppearance(widget, rewriteAppearance(pdf, appearance.stream, ""));
  return copy;
}

/** Leaves the value as it is drawn, because a script may have formatted it. */
function detachPathsBeforeValue(
  pdf: ObjectModel,
  widget: PdfDict,
): PdfDict | null {
  const stream = findAppearance(pdf, widget)?.stream;
  if (!stream) return null;
  const operators = readOperators(pdf, stream);
  const frame = FRAME_OPERATORS.exec(operators)?.[0] ?? "";
  const unpaintedFrame = removePainting(frame);
  if (unpaintedFrame === frame) return null;
  const value = unpaintedFrame + operators.slice(frame.length);
  setAppearance(widget, rewriteAppearance(pdf, stream, value));
  const openStateCount =
    frame.split(/\bq\b/).length - frame.split(/\bQ\b/).length;
  const closedFrame = frame + "\nQ".repeat(Math.max(0, openStateCount));
  return setAppearance(
    new PdfDict(widget),
    rewriteAppearance(pdf, stream, closedFrame),
  );
}

function readStateOperators(
  pdf: ObjectModel,
  widget: PdfDict,
  state: string,
): string {
  const stream = findAppearance(pdf, copyInState(widget, state))?.stream;
  return stream ? readOperators(pdf, stream).trim() : "";
}

/** Keeps the author's mark if it follows the frame of the off state or is a glyph, and otherwise draws one. */
function keepOnlyMark(
  pdf: ObjectModel,
  field: AcroField,
  widget: AcroWidget,
): void {
  const { dict, onState, style } = widget;
  const stream = findAppearance(pdf, copyInState(dict, onState))?.stream;
  const operators = readStateOperators(pdf, dict, onState);
  const offOperators = readStateOperators(pdf, dict, OFF_STATE);
  const frame =
    offOperators && operators.startsWith(offOperators)
      ? offOperators
      : FRAME_OPERATORS.exec(operators)?.[0];
  if (!stream || !frame) {
    dict.delete("AP");
    return drawToggle(pdf, field, {
      ...widget,
      style: { ...style, backgroundColor: null, borderColor: null },
    });
  }
  const mark = removePainting(frame) + operators.slice(frame.length);
  const states = PdfDict.of({
    [onState]: rewriteAppearance(pdf, stream, mark),
    [OFF_STATE]: rewriteAppearance(pdf, stream, ""),
  });
  dict.set("AP", PdfDict.of({ N: states }));
}

/** Returns a copy of a check box or radio button in its off state, or null if that draws nothing. */
function copyOffState(pdf: ObjectModel, widget: PdfDict): PdfDict | null {
  const operators = readStateOperators(pdf, widget, OFF_STATE);
  return removePainting(operators) === operators
    ? null
    : copyInState(widget, OFF_STATE);
}

/** Returns a copy of `widget` with the frame that its /MK describes, or null if it describes none. */
function drawFrame(
  pdf: ObjectModel,
  field: AcroField,
  widget: AcroWidget,
): PdfDict | null {
  const { backgroundColor, borderColor } = widget.style;
  if (backgroundColor === null && borderColor === null) return null;
  return setAppearance(
    new PdfDict(widget.dict),
    createAppearance(pdf, field, widget, ""),
  );
}

function detachStoredFrame(
  pdf: ObjectModel,
  field: AcroField,
  { dict }: AcroWidget,
): PdfDict | null {
  if (isToggleField(field)) return copyOffState(pdf, dict);
  const isBlank = field.kind !== "list" && isEmptyValue(field.value);
  return isBlank
    ? detachAppearance(pdf, dict)
    : detachPathsBeforeValue(pdf, dict);
}

/** Leaves `widget` with only its value, and returns a copy that has its background and border. */
export function detachFrame(
  pdf: ObjectModel,
  field: AcroField,
  widget: AcroWidget,
): PdfDict | null {
  const { dict } = widget;
  const isDrawnByReader = field.needsAppearance || !dict.has("AP");
  const storedFrame = detachStoredFrame(pdf, field, widget);
  const frame =
    (isDrawnByReader ? drawFrame(pdf, field, widget) : null) ?? storedFrame;
  if (!frame) return null;
  deleteCharacteristics(pdf, dict, FRAME_KEYS);
  if (isToggleField(field)) keepOnlyMark(pdf, field, widget);
  return frame;
}

/** Leaves a push button blank, and returns a copy that has its frame, caption and icon. */
export function detachButtonFace(
  pdf: ObjectModel,
  button: PdfDict,
): PdfDict | null {
  const face = detachAppearance(pdf, button);
  if (face) deleteCharacteristics(pdf, button, BUTTON_FACE_KEYS);
  return face;
}
