import type { WatermarkOptions } from "@sheaf/common/tools/layout/stampTools";
import { layoutFittedText } from "../../../text/layoutFittedText";
import {
  assertNoMissingCharacters,
  type TextLayout,
} from "../../../text/layoutText";

/** The mark is scaled to each page afterwards. */
const LAYOUT_FONT_SIZE = 48;
/** A sentence wraps at about this many font sizes, so that it stays legible. */
const MAX_LINE_EMS = 20;

export async function layoutWatermarkText({
  text,
  fontFamily,
}: Pick<WatermarkOptions, "text" | "fontFamily">): Promise<TextLayout> {
  const layout = await layoutFittedText(
    text.trim(),
    { fontFamily, bold: true, fontSize: LAYOUT_FONT_SIZE, align: "center" },
    MAX_LINE_EMS * LAYOUT_FONT_SIZE,
  );
  assertNoMissingCharacters(layout);
  return layout;
}
