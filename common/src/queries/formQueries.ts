import type { Shape } from "../editor/shapes";
import type { FormWidget, PdfForm } from "../forms/FormField";
import type { FormValuePayload } from "../forms/formValuePayload";
import type { Point } from "../geometry/types";
import { defineQuery } from "./QueryDefinition";

/** What a widget will display once it is saved, without its background and border. */
export interface WidgetPreview extends Pick<
  FormWidget,
  "pageIndex" | "annotationIndex"
> {
  shapes: Shape[];
  /** In displayed points, after fitting the value to the widget. */
  fontSize: number;
  /** Where the last line ends, or where text would start. */
  textEnd: Point;
  /** The characters that no bundled font has. Saving them fails. */
  missingCharacters: string[];
}

export interface WidgetLabel {
  /** What the field asks for. */
  label: string;
  /** The answer that a radio button stands for. */
  caption: string | null;
}

export const getFormQuery = defineQuery<null, PdfForm>("getForm");

/** Returns the label of each widget on a page, by its annotationIndex. */
export const getFieldLabelsQuery = defineQuery<
  { pageIndex: number },
  Record<number, WidgetLabel>
>("getFieldLabels");

/** Returns one preview per widget of a field. */
export const previewFieldQuery = defineQuery<FormValuePayload, WidgetPreview[]>(
  "previewField",
);
