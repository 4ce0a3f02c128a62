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
  const unpaintedFrame = frame.replace(PATH_PAINTING_OPERATOR, " n");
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

/** Returns a copy of a check box or radio button in its off state, or null if that draws nothing. */
function copyOffState(pdf: ObjectModel, widget: PdfDict): PdfDict | null {
  const copy = new PdfDict(widget);
  copy.set("AS", PdfName.of(OFF_STATE));
  const stream = findAppearance(pdf, copy)?.stream;
  return stream && readOperators(pdf, stream).match(PATH_PAINTING_OPERATOR)
    ? copy
    : null;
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
  const { dict, style } = widget;
  const isDrawnByReader = field.needsAppearance || !dict.has("AP");
  const storedFrame = detachStoredFrame(pdf, field, widget);
  const frame =
    (isDrawnByReader ? drawFrame(pdf, field, widget) : null) ?? storedFrame;
  if (!frame) return null;
  deleteCharacteristics(pdf, dict, FRAME_KEYS);
  if (isToggleField(field)) {
    dict.delete("AP");
    drawToggle(pdf, field, {
      ...widget,
      style: { ...style, backgroundColor: null, borderColor: null },
    });
  }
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
