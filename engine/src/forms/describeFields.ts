import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import type { FormField } from "@sheaf/common/forms/FormField";
import type { AcroField } from "../pdf/forms/AcroField";
import { sortByReadingOrder } from "./sortByReadingOrder";

function describeField({
  dicts,
  description,
  widgets,
  ...field
}: AcroField): FormField {
  return {
    ...field,
    widgets: widgets
      .filter(({ isVisible }) => isVisible)
      .map(
        ({
          pageIndex,
          annotationIndex,
          rect,
          textAngle,
          exportValue,
          style,
        }) => ({
          pageIndex,
          annotationIndex,
          rect,
          textAngle,
          exportValue,
          style,
        }),
      ),
  };
}

/** Returns the visible fields in reading order, without their PDF objects. */
export function describeFields(fields: AcroField[]): FormField[] {
  const entries = fields
    .map(describeField)
    .flatMap((field) =>
      field.widgets[0] ? { ...field.widgets[0], field } : [],
    )
    .sort((first, second) => first.pageIndex - second.pageIndex);
  return groupConsecutive(
    entries,
    (previous, entry) => previous.pageIndex === entry.pageIndex,
  )
    .flatMap((pageEntries) => sortByReadingOrder(pageEntries))
    .map(({ field }) => field);
}
