import type { PdfDict } from "@libpdf/core";
import type { FormField, FormWidget } from "@sheaf/common/forms/FormField";
import type {
  PageGeometry,
  PageRotation,
  PdfBox,
} from "@sheaf/common/geometry/pageTransform";

export const OFF_STATE = "Off";

/** A widget annotation and where it is in the document. */
export interface WidgetLocation {
  dict: PdfDict;
  pageIndex: number;
  annotationIndex: number;
  pageGeometry: PageGeometry;
}

export interface AcroWidget extends FormWidget, WidgetLocation {
  box: PdfBox;
  /** The rotation of its content, counterclockwise. */
  rotation: PageRotation;
  isVisible: boolean;
  /** The name of the appearance state that shows a check box or radio button as on. */
  onState: string;
}

/** A field with the PDF objects that define it. */
export interface AcroField extends FormField<AcroWidget> {
  /** There are several where a writer repeats one name in place of sharing a parent. */
  dicts: PdfDict[];
  /** The author's tooltip, or "". */
  description: string;
}
