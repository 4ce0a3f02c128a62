import {
  formatLink,
  formatSymbol,
  parseInstruction,
  type Instruction,
} from "./fieldInstructions";
import {
  formatRun,
  formatRunSplit,
  formatText,
  listRuns,
  readRunProperties,
  rewriteRuns,
} from "./wordRuns";

const SEGMENT_BOUNDARY = /(?=<w:fldChar )/;
const FIELD_CHARACTER = /^<w:fldChar [^>]*?fldCharType="(\w+)"/;
const INSTRUCTION_TEXT = /<w:instrText\b[^>]*>([^<]*)<\/w:instrText>/g;
const SIMPLE_FIELD_TAG =
  /<w:fldSimple (?:"[^"]*"|'[^']*'|[^"'>])*>|<\/w:fldSimple>/g;
const SIMPLE_INSTRUCTION = /w:instr=(["'])(.*?)\1/s;
const FIELD_TYPE = /(<w:instrText[^>]*>\s*)\w+/;
const HIDDEN_FLAG = /<w:vanish(?: w:val="(?:1|true|on)")? ?\/>/;
const NON_EMPTY_TEXT = /<w:t(?: [^>]*)?>[^<]/;
/** The field's type and the macro's name. */
const MACRO_PREFIX = /^\s*\S+\s+\S+\s*/;

interface Field extends Instruction {
  isSeparated: boolean;
}

function formatFieldCharacter(type: string, properties = ""): string {
  return formatRun(`<w:fldChar w:fldCharType="${type}"/>`, properties);
}

/** The library prints the hidden text of a w:fldSimple element. */
function expandSimpleFields(xml: string): string {
  const end = formatFieldCharacter("end");
  return xml.replace(SIMPLE_FIELD_TAG, (tag, offset: number) => {
    if (tag.startsWith("</")) return end;
    const isEmpty = tag.endsWith("/>");
    const result = isEmpty
      ? ""
      : xml.slice(offset, xml.indexOf("</w:fldSimple>", offset));
    // A recalculated field takes the formatting of its instruction.
    const properties = readRunProperties(listRuns(result)[0] ?? "");
    const instruction = SIMPLE_INSTRUCTION.exec(tag)?.[2] ?? "";
    return (
      formatFieldCharacter("begin", properties) +
      formatRun(`<w:instrText>${instruction}</w:instrText>`, properties) +
      formatFieldCharacter("separate", properties) +
      (isEmpty ? end : "")
    );
  });
}

function readCharacterType(segment: string): string | undefined {
  return FIELD_CHARACTER.exec(segment)?.[1];
}

function readInstructionText(xml: string): string {
  return Array.from(xml.matchAll(INSTRUCTION_TEXT), ([, text]) => text).join(
    "",
  );
}

/** Word derives the text of SYMBOL and MACROBUTTON from the instruction, and stores no result. */
function formatDerivedRuns(field: Field, instructionXml: string): string {
  const runs = listRuns(instructionXml);
  if (field.type === "SYMBOL")
    return formatRun(formatSymbol(field), readRunProperties(runs[0] ?? ""));
  const prefix = MACRO_PREFIX.exec(readInstructionText(instructionXml));
  if (field.type !== "MACROBUTTON" || !prefix) return "";
  let prefixLength = prefix[0].length;
  return runs
    .map((run) => {
      const text = readInstructionText(run);
      const label = text.slice(Math.max(prefixLength, 0));
      prefixLength -= text.length;
      return formatRun(formatText(label), readRunProperties(run));
    })
    .join("");
}

function convertInstruction(
  field: Field,
  segment: string,
  nextSegment: string,
): string {
  if (
    readCharacterType(nextSegment) === "separate" &&
    NON_EMPTY_TEXT.test(nextSegment)
  ) {
    // The library would recalculate a date with English month names, and print a hidden page number.
    const keepsResult =
      ["DATE", "TIME"].includes(field.type) ||
      HIDDEN_FLAG.test(listRuns(nextSegment)[0] ?? "");
    // It keeps the stored text of CREATEDATE.
    return keepsResult ? segment.replace(FIELD_TYPE, "$1CREATEDATE") : segment;
  }
  const runs = formatDerivedRuns(field, segment);
  return runs ? formatRunSplit(runs, "") + segment : segment;
}

/** The library omits SYMBOL and MACROBUTTON fields, and reports a w:hyperlink element but not a HYPERLINK field. */
export function convertFields(xml: string): string {
  const openFields: Field[] = [];
  // Each segment but the first starts with a field character.
  return expandSimpleFields(xml)
    .split(SEGMENT_BOUNDARY)
    .map((segment, index, segments) => {
      const characterType = readCharacterType(segment);
      if (characterType === "end") openFields.pop();
      const parent = openFields.at(-1);
      if (characterType === "begin") {
        const field = {
          ...parseInstruction(readInstructionText(segment)),
          isSeparated: false,
        };
        openFields.push(field);
        return parent && !parent.isSeparated
          ? segment
          : convertInstruction(field, segment, segments[index + 1] ?? "");
      }
      if (parent && characterType === "separate") parent.isSeparated = true;
      // The library drops phonetic guides, and their base text, whose runs are in a link.
      const isLink =
        parent?.type === "HYPERLINK" &&
        parent.isSeparated &&
        !segment.includes("<w:ruby>");
      return isLink
        ? rewriteRuns(segment, (run) => formatLink(parent, run))
        : segment;
    })
    .join("");
}
