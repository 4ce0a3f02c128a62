import type { Rect } from "../geometry/types";
import type { TextStyle } from "../text/textStyle";
import type { FieldValue } from "./formValuePayload";

export type FieldKind =
  "text" | "checkBox" | "radioGroup" | "dropDown" | "list" | "signature";

export type ToggleMark = "tick" | "cross" | "dot" | "square";

export interface FieldOption {
  /** Identifies the option. It is the export value, unless an earlier option has the same one. */
  value: string;
  label: string;
  /** The export value, if it differs from `value`. */
  sharedExportValue?: string;
}

export interface WidgetStyle extends Required<TextStyle> {
  /** Zero sizes the text to the widget. */
  fontSize: number;
  color: string;
  backgroundColor: string | null;
  borderColor: string | null;
  borderWidth: number;
  isUnderlined: boolean;
  mark: ToggleMark;
}

/** One place where a field is displayed. */
export interface FormWidget {
  pageIndex: number;
  /** Its index in the page's /Annots. */
  annotationIndex: number;
  rect: Rect;
  /** How far its text is turned on the displayed page, in degrees clockwise. */
  textAngle: number;
  /** The value that turns a check box or radio button on. */
  exportValue: string;
  style: WidgetStyle;
}

export interface FormField<Widget extends FormWidget = FormWidget> {
  /** The fully qualified name. */
  name: string;
  kind: FieldKind;
  /** The value in the file. */
  value: FieldValue;
  /** Whether the file leaves it to the reader to draw the field. */
  needsAppearance: boolean;
  isReadOnly: boolean;
  isRequired: boolean;
  isMultiline: boolean;
  isPassword: boolean;
  /** Whether each of `maxLength` characters has its own cell. */
  isComb: boolean;
  maxLength: number | null;
  /** What the field's format script asks for. The script is never run. */
  format: "number" | "phone" | "date" | null;
  /** An Acrobat date pattern, such as `mm/dd/yyyy`. */
  datePattern: string | null;
  options: FieldOption[];
  allowsCustomText: boolean;
  allowsMultiple: boolean;
  widgets: Widget[];
}

export interface PdfForm {
  /** In reading order. */
  fields: FormField[];
  /** Whether the fields exist only as XFA, which only Adobe's readers display. */
  isXfaOnly: boolean;
}

export function isToggleField({ kind }: Pick<FormField, "kind">): boolean {
  return kind === "checkBox" || kind === "radioGroup";
}

export function isChoiceField({ kind }: FormField): boolean {
  return kind === "dropDown" || kind === "list";
}
