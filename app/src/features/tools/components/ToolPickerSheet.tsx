import type { ToolDefinition } from "@sheaf/common/tools/ToolDefinition";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../../app/navigation/routes";
import { Section } from "../../../common/components/Section";
import { Sheet, type SheetControls } from "../../../common/components/Sheet";
import type { FileSource } from "../../intake/services/importSource";
import { findToolsForType } from "../services/findToolsForType";
import { openTool } from "../services/openTool";
import { ToolList } from "./ToolList";

interface ToolPickerSheetProps extends SheetControls {
  source: FileSource;
  mimeType: string;
}

/** Lists the tools that take a file, and opens the chosen one on it. */
export function ToolPickerSheet({
  source,
  mimeType,
  ...controls
}: ToolPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tools = findToolsForType(mimeType);
  const categories = [...new Set(tools.map((tool) => tool.category))];

  function selectTool(tool: ToolDefinition): void {
    controls.onClose();
    openTool(navigation, { toolId: tool.id, sources: [source] });
  }

  return (
    <Sheet title={t("tool.chooseTool")} subtitle={source.name} {...controls}>
      {categories.map((category) => (
        <Section
          key={category}
          isMinor
          title={t(`home.categories.${category}`)}
        >
          <ToolList
            tools={tools.filter((tool) => tool.category === category)}
            onSelect={selectTool}
          />
        </Section>
      ))}
    </Sheet>
  );
}
