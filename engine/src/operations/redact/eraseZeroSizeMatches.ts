import { PdfDict, PdfName, PdfStream } from "@libpdf/core";
import { IDENTITY_MATRIX } from "@sheaf/common/geometry/createMatrix";
import type { Matrix } from "@sheaf/common/geometry/matrix";
import type { TextFinder } from "@sheaf/common/text/findText";
import { strToU8 } from "fflate";
import { concatBytes } from "../../bytes/concatBytes";
import {
  findZeroSizeStrings,
  type ShownString,
} from "../../pdf/content/findZeroSizeStrings";
import { getChild } from "../../pdf/content/objectGraph";
import type { ResourceUse } from "../../pdf/content/ResourceWalker";
import { decodeContent } from "../../pdf/content/tokenizeContent";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { readPageContent } from "../../pdf/objects/PageContentWriter";
import {
  createNumberArray,
  decodeStream,
  findResources,
} from "../../pdf/objects/readObjects";
import type { SourcePage } from "../../pdf/removal/createExcerpt";
import { searchDetachedPage } from "./searchDetachedPage";

/** A positioning operator, or an adjustment of a tenth of an em or more. */
const TEXT_MOVE = /T[dDm*]|['"]|-\d{3}/;

interface DrawnContent {
  /** A page or a form. */
  owner: PdfDict;
  resources: PdfDict | undefined;
  matrix: Matrix;
}

function listContents(
  pdf: ObjectModel,
  usesByPage: readonly ResourceUse[][],
): DrawnContent[] {
  return usesByPage.flatMap((uses, pageIndex) => {
    const page = pdf.getPage(pageIndex)!.dict;
    const resources = findResources(pdf, page);
    const forms = uses
      .filter(({ resource, category }) => !category && resource.has("BBox"))
      .map(({ resource, matrix }) => ({
        owner: resource,
        resources: getChild(pdf, resource, "Resources") ?? resources,
        matrix,
      }));
    return [{ owner: page, resources, matrix: IDENTITY_MATRIX }, ...forms];
  });
}

/** Content that cannot be decoded is empty. */
function readContent(pdf: ObjectModel, owner: PdfDict): Uint8Array {
  try {
    return owner instanceof PdfStream
      ? decodeStream(pdf, owner)
      : readPageContent(pdf, owner);
  } catch {
    return new Uint8Array();
  }
}

function writeContent(
  pdf: ObjectModel,
  owner: PdfDict,
  bytes: Uint8Array,
): void {
  if (owner instanceof PdfStream) owner.setData(bytes);
  else owner.set("Contents", pdf.register(new PdfStream([], bytes)));
}

/** Returns content that shows `strings` at a size that PDFium extracts, with `separator` at each move between two. */
function enlargeStrings(
  bytes: Uint8Array,
  strings: readonly ShownString[],
  separator: string,
): Uint8Array {
  const operators = strings.flatMap(({ start, end, fontName }, index) => {
    const gap = decodeContent(bytes.subarray(end, strings[index + 1]?.start));
    return [
      strToU8(`${fontName} 10 Tf `, true),
      bytes.subarray(start, end),
      strToU8(` Tj (${TEXT_MOVE.test(gap) ? separator : ""}) Tj\n`),
    ];
  });
  return concatBytes([strToU8("BT "), ...operators, strToU8("ET")]);
}

function createTextPage(
  pdf: ObjectModel,
  fonts: PdfDict,
  content: Uint8Array,
): SourcePage {
  const dict = PdfDict.of({
    Type: PdfName.Page,
    MediaBox: createNumberArray([0, 0, 100, 100]),
    Resources: PdfDict.of({ Font: fonts }),
    Contents: pdf.register(new PdfStream([], content)),
  });
  return { dict, uses: [] };
}

function clearStrings(
  bytes: Uint8Array,
  strings: readonly ShownString[],
): Uint8Array {
  const parts = strings.flatMap(({ start }, index) => [
    bytes.subarray(strings[index - 1]?.end, start),
    strToU8("()"),
  ]);
  return concatBytes([...parts, bytes.subarray(strings.at(-1)?.end)]);
}

/**
 * Searches text of zero size, which a page's text omits. A page or form with a
 * match loses all such text, since no reader displays it. Returns the match count.
 */
export async function eraseZeroSizeMatches(
  pdf: ObjectModel,
  usesByPage: readonly ResourceUse[][],
  findRanges: TextFinder,
): Promise<number> {
  let matchCount = 0;
  for (const { owner, resources, matrix } of listContents(pdf, usesByPage)) {
    const fonts = getChild(pdf, resources, "Font");
    if (!fonts) continue;
    const bytes = readContent(pdf, owner);
    const strings = findZeroSizeStrings(bytes, matrix);
    if (strings.length === 0) continue;
    // A move can separate either two words or two letters.
    for (const separator of [" ", ""]) {
      const page = createTextPage(
        pdf,
        fonts,
        enlargeStrings(bytes, strings, separator),
      );
      const matches = await searchDetachedPage(pdf, page, findRanges);
      if (matches.length === 0) continue;
      writeContent(pdf, owner, clearStrings(bytes, strings));
      matchCount += matches.length;
      break;
    }
  }
  return matchCount;
}
