import { colorSchema } from "@sheaf/common/color/colorSchema";
import { WHITE } from "@sheaf/common/color/namedColors";
import {
  CHECK_MARKS,
  HIGHLIGHT_STYLES,
  INK_SHAPES,
} from "@sheaf/common/editor/EditOp";
import type { Size } from "@sheaf/common/geometry/types";
import { TEXT_ALIGNMENTS, FONT_FAMILIES } from "@sheaf/common/text/textStyle";
import * as z from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { createPersistOptions } from "../../../services/storage/createPersistOptions";

const FORMAT_VERSION = 1;

// These colours go into the document, so they do not follow the theme.
const [BLACK, BLUE, RED, GREEN] = ["#111827", "#1d4ed8", "#dc2626", "#15803d"];
const YELLOW_MARKER = "#ffe94d";
export const TEXT_COLORS = [BLACK, BLUE, RED, GREEN, WHITE];
export const PEN_COLORS = [BLACK, BLUE, RED];

/** Sizes are remembered for a page of about this many points across. */
const ORDINARY_PAGE_SIDE = 600;

const toolStylesSchema = z.object({
  text: z.object({
    fontFamily: z.enum(FONT_FAMILIES).catch("sans"),
    fontSize: z.number().positive().catch(12),
    bold: z.boolean().catch(false),
    italic: z.boolean().catch(false),
    color: colorSchema.catch(BLACK),
    align: z.enum(TEXT_ALIGNMENTS).catch("left"),
  }),
  image: z.object({ opacity: z.number().min(0).max(1).catch(1) }),
  ink: z.object({
    shape: z.enum(INK_SHAPES).catch("freehand"),
    color: colorSchema.catch(BLUE),
    strokeWidth: z.number().positive().catch(2),
  }),
  highlight: z.object({
    style: z.enum(HIGHLIGHT_STYLES).catch("highlight"),
    color: colorSchema.catch(YELLOW_MARKER),
  }),
  whiteout: z.object({ color: colorSchema.nullable().catch(null) }),
  check: z.object({
    mark: z.enum(CHECK_MARKS).catch("tick"),
    color: colorSchema.catch(BLACK),
  }),
});

/** The payload fields that each tool remembers, by the type of object that it adds. */
export type ToolStyles = z.infer<typeof toolStylesSchema>;
export type StyledType = keyof ToolStyles;

const DEFAULT_STYLES = toolStylesSchema.parse(
  Object.fromEntries(
    Object.keys(toolStylesSchema.shape).map((type) => [type, {}]),
  ),
);

export const useToolStylesStore = create(
  persist(
    () => DEFAULT_STYLES,
    createPersistOptions("editorToolStyles", FORMAT_VERSION, toolStylesSchema),
  ),
);

export function rememberStyle<Type extends StyledType>(
  type: Type,
  changes: Partial<ToolStyles[Type]>,
): void {
  useToolStylesStore.setState((styles) => ({
    [type]: { ...styles[type], ...changes },
  }));
}

/** Returns the factor for remembered sizes on a page that is several times larger, as scans often are. */
export function getSizeFactor({ width, height }: Size): number {
  "worklet";
  return Math.max(1, Math.floor(Math.min(width, height) / ORDINARY_PAGE_SIDE));
}

/** A marker's pale colours would make an underline invisible, and ink would hide highlighted text. */
export function getHighlightColors(
  style: ToolStyles["highlight"]["style"],
): readonly [string, ...string[]] {
  return style === "highlight"
    ? [YELLOW_MARKER, "#8ef0a0", "#ffa8d9"]
    : [RED, BLUE, BLACK];
}
