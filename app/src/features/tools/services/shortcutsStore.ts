import type { ToolId } from "@sheaf/common/tools/toolIds";
import * as z from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { createPersistOptions } from "../../../services/storage/createPersistOptions";

const FORMAT_VERSION = 1;
const MAX_RECENT_COUNT = 4;

const shortcutsSchema = z.object({
  favoriteToolIds: z.array(z.string()).catch([]),
  recentToolIds: z.array(z.string()).catch([]),
});

export const useShortcutsStore = create(
  persist(
    () => shortcutsSchema.parse({}),
    createPersistOptions("shortcuts", FORMAT_VERSION, shortcutsSchema),
  ),
);

export function toggleFavoriteTool(toolId: ToolId): void {
  useShortcutsStore.setState(({ favoriteToolIds }) => ({
    favoriteToolIds: favoriteToolIds.includes(toolId)
      ? favoriteToolIds.filter((id) => id !== toolId)
      : [...favoriteToolIds, toolId],
  }));
}

export function recordToolUse(toolId: ToolId): void {
  useShortcutsStore.setState(({ recentToolIds }) => ({
    recentToolIds: [...new Set([toolId, ...recentToolIds])].slice(
      0,
      MAX_RECENT_COUNT,
    ),
  }));
}
