import * as z from "zod";

/**
 * A boolean for a check box, an array for a list with multiple selection, and
 * otherwise the text or the chosen export value. An empty string clears a field.
 */
const fieldValueSchema = z.union([
  z.string(),
  z.boolean(),
  z.array(z.string()),
]);

export const formValuePayloadSchema = z.object({
  /** The fully qualified name, such as `applicant.address.city`. */
  fieldName: z.string(),
  value: fieldValueSchema,
});

export type FieldValue = z.infer<typeof fieldValueSchema>;
export type FormValuePayload = z.infer<typeof formValuePayloadSchema>;
