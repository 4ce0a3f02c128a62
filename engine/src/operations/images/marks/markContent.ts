import { getOutlineColor } from "@sheaf/common/images/captions";
import type { TextLayout } from "../../../text/layoutText";
import { getTextPath } from "../../../text/textOutline";
import type * as markPainter from "../../../webview/modules/markPainter";
import { createPageModuleClient } from "../../../worker/remoteClients";

export const callMarkPainter =
  createPageModuleClient<typeof markPainter>("markPainter");

/** `outlineRatio` is the width of the outline in font sizes. */
export function createTextContent(
  layout: TextLayout,
  color: string,
  outlineRatio: number,
): markPainter.Mark["content"] {
  const { width, height, fontSize } = layout;
  const outline =
    outlineRatio > 0
      ? { color: getOutlineColor(color), width: outlineRatio * fontSize }
      : null;
  return { width, height, color, outline, path: getTextPath(layout) };
}
