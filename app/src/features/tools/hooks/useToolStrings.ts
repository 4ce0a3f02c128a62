import type { ToolId } from "@sheaf/common/tools/toolIds";
import { useTranslation } from "react-i18next";
import type { ToolStrings } from "../../../locales/ToolStrings";

/** Returns a function that gives a tool's strings in the current language. */
export function useToolStrings(): (toolId: ToolId) => ToolStrings {
  const { i18n } = useTranslation();
  return (toolId) =>
    i18n.getResource(
      i18n.language,
      "translation",
      `tools.${toolId}`,
    ) as ToolStrings;
}
