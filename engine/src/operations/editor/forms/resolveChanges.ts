import { ToolError } from "@sheaf/common/errors/ToolError";
import { areValuesEqual } from "@sheaf/common/forms/fieldValues";
import type {
  FieldValue,
  FormValuePayload,
} from "@sheaf/common/forms/formValuePayload";
import { parseFieldValue } from "@sheaf/common/forms/parseFieldValue";
import type { AcroField } from "../../../pdf/forms/AcroField";

/** Returns the new value of each field that `payloads` change. The last payload of a field applies. */
export function resolveChanges(
  fields: readonly AcroField[],
  payloads: readonly FormValuePayload[],
): Map<AcroField, FieldValue> {
  const fieldByName = new Map(fields.map((field) => [field.name, field]));
  const changes = new Map<AcroField, FieldValue>();
  for (const { fieldName, value: rawValue } of payloads) {
    const field = fieldByName.get(fieldName);
    if (!field) {
      const message = `no field has fieldName "${fieldName}"`;
      throw new ToolError("FIELD_NOT_FOUND", message, { fieldName });
    }
    if (field.isReadOnly) {
      const message = `field "${fieldName}" is read-only`;
      throw new ToolError("FIELD_READ_ONLY", message, { fieldName });
    }
    const value = parseFieldValue(field, rawValue);
    if (areValuesEqual(value, field.value)) changes.delete(field);
    else changes.set(field, value);
  }
  return changes;
}
