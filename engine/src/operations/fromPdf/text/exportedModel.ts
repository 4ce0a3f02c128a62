import type { Block, ModelPage } from "../../../structure/DocumentModel";
import type { SpanStyle } from "../../../structure/PageContent";
import type { Attributes } from "./formatElement";

/** The version of the JSON and XML outputs, which share the property names below. */
export const EXPORT_VERSION = 1;

function roundPoints(value: number): number {
  return Math.round(value * 10) / 10;
}

export function describePage({ pageIndex, size }: ModelPage): Attributes {
  return {
    number: pageIndex + 1,
    width: roundPoints(size.width),
    height: roundPoints(size.height),
  };
}

export function describeBlock(block: Block): Attributes {
  const { x, y, w, h } = block.rect;
  return {
    level: "level" in block ? block.level : undefined,
    marker: block.kind === "listItem" ? block.marker.text : undefined,
    x: roundPoints(x),
    y: roundPoints(y),
    width: roundPoints(w),
    height: roundPoints(h),
  };
}

export function describeStyle(style: SpanStyle): Attributes {
  return {
    fontSize: style.fontSize,
    color: style.color,
    bold: style.isBold || undefined,
    italic: style.isItalic || undefined,
    underline: style.isUnderlined || undefined,
    script: style.script ?? undefined,
    url: style.url ?? undefined,
  };
}
