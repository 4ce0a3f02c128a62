import type { FieldOption, FormField } from "@sheaf/common/forms/FormField";
import { normalizeSearchText } from "../../../common/formatting/normalizeSearchText";

/** Returns the options that match `query`, without blank and repeated ones. */
export function listOptions(field: FormField, query: string): FieldOption[] {
  const searchText = normalizeSearchText(query.trim());
  const matches = field.options.filter(
    ({ value, label }) =>
      value.trim() !== "" && normalizeSearchText(label).includes(searchText),
  );
  return [...new Map(matches.map((option) => [option.value, option])).values()];
}
