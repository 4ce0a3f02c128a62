import type { Shape } from "../editor/shapes";
import type { PdfForm } from "../forms/FormField";
import type { FormValuePayload } from "../forms/formValuePayload";
import { defineQuery } from "./QueryDefinition";

/** What a widget will display once it is saved, without its background and border. */
export interface WidgetPreview {
  shapes: Shape[];
  /** In displayed points, after fitting the value to the widget. */
  fontSize: number;
  /** The characters that no bundled font has. Saving them fails. */
  missingCharacters: string[];
}

export const getFormQuery = defineQuery<null, PdfForm>("getForm");

/** Returns the label of each widget on a page, by its annotationIndex. */
export const getFieldLabelsQuery = defineQuery<
  { pageIndex: number },
  Record<number, string>
>("getFieldLabels");

/** Returns one preview per widget of a text or choice field. */
export const previewFieldQuery = defineQuery<FormValuePayload, WidgetPreview[]>(
  "previewField",
);
