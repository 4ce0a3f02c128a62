import { foldText } from "@sheaf/common/text/foldText";
import type { FieldOption, FormField } from "@sheaf/common/forms/FormField";

/** Returns the options that match `query`, without blank and repeated ones. */
export function listOptions(field: FormField, query: string): FieldOption[] {
  const searchText = foldText(query.trim());
  const matches = field.options.filter(
    ({ value, label }) =>
      value.trim() !== "" && foldText(label).includes(searchText),
  );
  return [...new Map(matches.map((option) => [option.value, option])).values()];
}
