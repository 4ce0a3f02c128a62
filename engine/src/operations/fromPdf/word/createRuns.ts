import {
  ExternalHyperlink,
  Tab,
  TextRun,
  type IRunOptions,
  type ParagraphChild,
} from "docx";
import type { Span, SpanStyle } from "../../../structure/PageContent";
import { isRightToLeft } from "../../../structure/spans";
import { toHalfPoints } from "../units";

export function getRunProperties(style: SpanStyle): IRunOptions {
  return {
    font: style.fontFamily,
    size: toHalfPoints(style.fontSize),
    color: style.color,
    bold: style.isBold || undefined,
    italics: style.isItalic || undefined,
    underline: style.isUnderlined ? {} : undefined,
    superScript: style.script === "superscript",
    subScript: style.script === "subscript",
  };
}

/** Text never goes in `children`, where the library reads words such as "CURRENT" as fields. */
function getRunContent(text: string): IRunOptions {
  if (text === "\t") return { children: [new Tab()] };
  return text === "\n"
    ? { break: 1 }
    : { text, rightToLeft: isRightToLeft(text) || undefined };
}

export function createRuns(
  spans: readonly Span[],
  extraProperties?: IRunOptions,
): ParagraphChild[] {
  return spans.flatMap(({ text, style }): ParagraphChild[] => {
    const properties = { ...getRunProperties(style), ...extraProperties };
    const runs = text
      .split(/([\t\n])/)
      .filter(Boolean)
      .map((part) => new TextRun({ ...properties, ...getRunContent(part) }));
    return style.url
      ? [new ExternalHyperlink({ link: style.url, children: runs })]
      : runs;
  });
}
