import type { PrintLayout } from "@sheaf/common/bridge/protocol";
import { getPaperSize } from "@sheaf/common/geometry/paperSizes";
import type {
  PageOptions,
  TextOptions,
} from "@sheaf/common/tools/toPdf/printTools";
import { FONT_STACKS, LINE_HEIGHT } from "./printStyles";

/** Leaves room on A4 for 80 columns of medium fixed-pitch text. */
const PAGE_MARGIN = 54;
const FONT_SIZES = { small: 9.5, medium: 11, large: 14 };
const MONO_SIZE_RATIO = 0.9;

export function getLayout({ pageSize, orientation }: PageOptions): PrintLayout {
  return { ...getPaperSize(pageSize, orientation), margin: PAGE_MARGIN };
}

export function getFontSize({ fontFamily, textSize }: TextOptions): number {
  return FONT_SIZES[textSize] * (fontFamily === "mono" ? MONO_SIZE_RATIO : 1);
}

export function getFontStyles(options: TextOptions): string {
  return `body { font: ${getFontSize(options)}pt/${LINE_HEIGHT} ${FONT_STACKS[options.fontFamily]} }`;
}
