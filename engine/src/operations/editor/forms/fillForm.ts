import type { PDF } from "@libpdf/core";
import { ToolError } from "@sheaf/common/errors/ToolError";
import { isEmptyValue } from "@sheaf/common/forms/fieldValues";
import type { FormValuePayload } from "@sheaf/common/forms/formValuePayload";
import { findAcroForm } from "../../../pdf/forms/fieldEntries";
import { isXfaOnly, readFields } from "../../../pdf/forms/readFields";
import {
  registerOrphanedFields,
  removeUsageRights,
  removeXfa,
} from "../../../pdf/forms/repairForm";
import { writeFieldValue } from "../../../pdf/forms/writeFieldValue";
import { PdfTextWriter } from "../../../pdf/writing/PdfTextWriter";
import { drawField } from "./drawField";
import { resolveChanges } from "./resolveChanges";

interface FillResult {
  /** Whether an earlier value was replaced, which an appended revision would leave in the file. */
  overwritesValue: boolean;
}

/** Sets field values. Afterwards every field has a current appearance stream, even with no `payloads`. */
export async function fillForm(
  pdf: PDF,
  payloads: readonly FormValuePayload[],
): Promise<FillResult> {
  const fields = readFields(pdf);
  if (isXfaOnly(pdf, fields))
    throw new ToolError("XFA_ONLY_FORM", "form has /XFA and no widget");
  const changes = resolveChanges(fields, payloads);
  const textWriter = new PdfTextWriter(pdf);
  for (const field of fields) {
    const value = changes.get(field) ?? field.value;
    if (changes.has(field)) writeFieldValue(pdf, field, value);
    if (changes.has(field) || field.needsAppearance)
      await drawField(pdf, { ...field, value }, textWriter);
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
