import { ToolError, toToolError } from "@sheaf/common/errors/ToolError";
import { isEmptyValue } from "@sheaf/common/forms/fieldValues";
import type { FormValuePayload } from "@sheaf/common/forms/formValuePayload";
import type { AcroField } from "../../../pdf/forms/AcroField";
import { findAcroForm } from "../../../pdf/forms/fieldEntries";
import { isXfaOnly, readFields } from "../../../pdf/forms/readFields";
import {
  registerOrphanedFields,
  removeUsageRights,
  removeXfa,
} from "../../../pdf/forms/repairForm";
import { writeFieldValue } from "../../../pdf/forms/writeFieldValue";
import type { ObjectModel } from "../../../pdf/objects/ObjectModel";
import { PdfTextWriter } from "../../../pdf/writing/PdfTextWriter";
import { drawField } from "./drawField";
import { resolveChanges } from "./resolveChanges";

interface FillResult {
  /** Whether an earlier value was replaced, which an appended revision would leave in the file. */
  overwritesValue: boolean;
}

/** A value that no bundled font covers gets no appearance, so that each reader draws it in its own fonts. */
async function drawFieldIfSupported(
  pdf: ObjectModel,
  field: AcroField,
  textWriter: PdfTextWriter,
): Promise<void> {
  try {
    await drawField(pdf, field, textWriter);
  } catch (error) {
    if (toToolError(error).code !== "UNSUPPORTED_CHARACTERS") throw error;
    for (const { dict } of field.widgets) dict.delete("AP");
  }
}

/**
 * Sets field values, and draws every field that lacks a current appearance stream.
 * With `precedesFlattening`, an existing value that cannot be drawn is an error too.
 */
export async function fillForm(
  pdf: ObjectModel,
  payloads: readonly FormValuePayload[],
  { precedesFlattening }: { precedesFlattening: boolean },
): Promise<FillResult> {
  const fields = readFields(pdf);
  if (isXfaOnly(pdf, fields))
    throw new ToolError("XFA_ONLY_FORM", "form has /XFA and no widget");
  const changes = resolveChanges(fields, payloads);
  const textWriter = new PdfTextWriter(pdf);
  for (const field of fields) {
    const value = changes.get(field) ?? field.value;
    if (changes.has(field)) writeFieldValue(pdf, field, value);
    if (changes.has(field) || (field.needsAppearance && precedesFlattening))
      await drawField(pdf, { ...field, value }, textWriter);
    else if (field.needsAppearance)
      await drawFieldIfSupported(pdf, field, textWriter);
  }
  textWriter.embedFonts();

  // A reader that obeys this flag redraws values in the form's own font, which lacks most scripts.
  findAcroForm(pdf)?.delete("NeedAppearances");
  registerOrphanedFields(pdf, fields);
  removeXfa(pdf);
  removeUsageRights(pdf);
  return {
    overwritesValue: [...changes.keys()].some(
      ({ value }) => !isEmptyValue(value),
    ),
  };
}
