import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import {
  LETTER_OR_DIGIT,
  UNSPACED_SCRIPTS,
} from "@sheaf/common/text/characterClasses";
import type { TextRange } from "@sheaf/common/text/PageText";
import type { Line } from "../readingOrder/PageLines";

/** Far below the limit of Android's synthesizer, and short enough to step through. */
const UTTERANCE = /.{1,500}$|.{100,500}[,;:，；] ?|.{1,500} |.{1,500}/gsu;

/** Unicode's rules end a sentence at these when a capital follows. */
const ABBREVIATION =
  /(^\s*[\d.]+|(^|[\s(.])(\p{Lu}|Mrs?|Ms|Dra?|Prof|St|Sra?|Srta|Mme|Nr|No|Abs|Art|Ch|Figs?|Eq|Sect?|Vol|pp?|al|[Cc]f|vs|bzw|vgl|e\.g|i\.e))\.\s*$/u;
const WRAPPED_WORD = /\p{L}[-\u00ad\u2010]$/u;
const UNSPACED_END = new RegExp(`[${UNSPACED_SCRIPTS}]$`, "u");
/** Bullets, leaders and blanks, which a voice would read symbol by symbol. */
const UNSPOKEN = /[•◦▪‣∙●■\p{Co}\p{Cc}]|([._·] ?){4,}/gu;

const segmenter = new Intl.Segmenter(undefined, { granularity: "sentence" });

/** A range of a page's text, and where it starts in its sentence. */
interface SentenceSource extends TextRange {
  pageIndex: number;
  offset: number;
}

export interface SourcedSentence {
  text: string;
  /** One per line. */
  sources: SentenceSource[];
}

function joinLines(lines: readonly Line[]): SourcedSentence {
  let text = "";
  const sources = lines.map(({ pageIndex, start, end, text: lineText }) => {
    const ending = text.slice(-2);
    if (!WRAPPED_WORD.test(ending))
      text += text === "" || UNSPACED_END.test(ending) ? "" : " ";
    else if (/^\p{Ll}/u.test(lineText)) text = text.slice(0, -1);
    const offset = text.length;
    text += lineText;
    return { pageIndex, start, end, offset };
  });
  return { text, sources };
}

function findUtterances(text: string): TextRange[] {
  const sentences = groupConsecutive(
    [...segmenter.segment(text)],
    ({ segment }) => ABBREVIATION.test(segment),
  );
  return sentences.flatMap((segments) => {
    const sentence = segments.map(({ segment }) => segment).join("");
    return [...sentence.matchAll(UTTERANCE)].map((match) => {
      const start = segments[0].index + match.index;
      return { start, end: start + match[0].length };
    });
  });
}

function sliceSources(
  sources: readonly SentenceSource[],
  range: TextRange,
): SentenceSource[] {
  return sources
    .map(({ pageIndex, start, end, offset }) => ({
      pageIndex,
      start: start + Math.max(0, range.start - offset),
      end: Math.min(end, start + range.end - offset),
      offset: Math.max(0, offset - range.start),
    }))
    .filter(({ start, end }) => start < end);
}

export function splitSentences(paragraph: readonly Line[]): SourcedSentence[] {
  const { text, sources } = joinLines(paragraph);
  return findUtterances(text)
    .map((range) => ({
      text: text.slice(range.start, range.end).replace(UNSPOKEN, " ").trim(),
      sources: sliceSources(sources, range),
    }))
    .filter((sentence) => LETTER_OR_DIGIT.test(sentence.text));
}
