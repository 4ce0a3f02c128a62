import { scaleRect } from "@sheaf/common/geometry/rects";
import type { Size } from "@sheaf/common/geometry/types";
import type { ModelPage } from "../../../structure/DocumentModel";

/** Word's limit of 22 inches, in points. */
const MAX_PAGE_SIDE = 1584;

export function getPageScale({ width, height }: Size): number {
  return Math.min(1, MAX_PAGE_SIDE / Math.max(width, height));
}

/** Shrinks a poster with its text, which cannot flow onto Word's smaller page. */
export function fitFixedPage(page: ModelPage): ModelPage {
  if (!page.fixedLayout) return page;
  const { background, texts } = page.fixedLayout;
  const scale = getPageScale(page.size);
  const rect = scaleRect(background.rect, scale);
  return {
    ...page,
    size: { width: rect.w, height: rect.h },
    fixedLayout: {
      background: { ...background, rect },
      texts: texts.map((fixedText) => ({
        ...fixedText,
        rect: scaleRect(fixedText.rect, scale),
        spans: fixedText.spans.map(({ text, style }) => ({
          text,
          style: { ...style, fontSize: scale * style.fontSize },
        })),
      })),
    },
  };
}
