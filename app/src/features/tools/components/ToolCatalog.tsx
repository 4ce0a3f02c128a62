import { TOOLS } from "@sheaf/common/tools/catalog";
import type { ToolDefinition } from "@sheaf/common/tools/ToolDefinition";
import {
  TOOL_CATEGORIES,
  type ToolCategory,
} from "@sheaf/common/tools/toolIds";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChipGroup } from "../../../common/components/ChipGroup";
import { DraftCards } from "../../editor/drafts/DraftCards";
import { useShortcutsStore } from "../services/shortcutsStore";
import { EditorBanner } from "./EditorBanner";
import { ToolGrid } from "./ToolGrid";

const FILTERS = ["all", ...TOOL_CATEGORIES] as const;

function findTools(toolIds: string[]): ToolDefinition[] {
  return toolIds.flatMap((toolId) => TOOLS.filter(({ id }) => id === toolId));
}

/** Tools Home while nothing is being searched. */
export function ToolCatalog(): ReactElement {
  const { t } = useTranslation();
  const { favoriteToolIds, recentToolIds } = useShortcutsStore();
  const [filter, setFilter] = useState<ToolCategory | "all">("all");
  const choices = FILTERS.map((value) => ({
    value,
    label: t(`home.categories.${value}`),
  }));
  return (
    <>
      <DraftCards maxCount={1} />
      <EditorBanner />
      <ChipGroup
        isScrollable
        label={t("home.category")}
        choices={choices}
        value={filter}
        onChange={setFilter}
      />
      {filter === "all" && (
        <ToolGrid
          showsFullNames
          title={t("home.favorites")}
          tools={findTools(favoriteToolIds)}
        />
      )}
      {filter === "all" && (
        <ToolGrid
          showsFullNames
          title={t("home.recent")}
          tools={findTools(recentToolIds)}
        />
      )}
      {(filter === "all" ? TOOL_CATEGORIES : [filter]).map((category) => (
        <ToolGrid
          key={category}
          title={t(`home.categories.${category}`)}
          tools={TOOLS.filter((tool) => tool.category === category)}
        />
      ))}
    </>
  );
}
