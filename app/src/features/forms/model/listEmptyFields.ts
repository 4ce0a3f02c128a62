import { isEmptyValue } from "@sheaf/common/forms/fieldValues";
import type { FormField } from "@sheaf/common/forms/FormField";
import { containsCenter } from "@sheaf/common/geometry/rects";
import type { EditorObject } from "../../editor/model/EditorObject";
import { getEditedValues, getFieldValue } from "./editedValues";

/** Returns the fields that have neither a value nor a signature on them. */
export function listEmptyFields(
  fields: readonly FormField[],
  objects: readonly EditorObject[],
): FormField[] {
  const values = getEditedValues(objects);
  const signatures = objects.filter(({ type }) => type === "signature");
  const isSigned = ({ widgets }: FormField): boolean =>
    widgets.some(({ pageIndex, rect }) =>
      signatures.some(
        (signature) =>
          signature.page === pageIndex + 1 &&
          containsCenter(rect, signature.rect),
      ),
    );
  return fields.filter(
    (field) => isEmptyValue(getFieldValue(values, field)) && !isSigned(field),
  );
}
