import { PdfDict } from "@libpdf/core";
import type { PrintLayout } from "@sheaf/common/bridge/protocol";
import { chunkItems } from "@sheaf/common/collections/chunkItems";
import { MONOSPACE_ADVANCE } from "@sheaf/common/text/textStyle";
import { mapConcurrently } from "../../../concurrency/mapConcurrently";
import { ObjectModel } from "../../../pdf/objects/ObjectModel";
import { writeRewrittenOutput } from "../../../pdf/objects/savePdfObjects";
import { FontSubset } from "../../../pdf/writing/FontSubset";
import {
  formatFillColor,
  formatOperator,
} from "../../../pdf/writing/operators";
import { loadFont, type Font } from "../../../text/Font";
import type { OperationContext } from "../../../worker/OperationContext";
import { addContentPage } from "../addContentPage";
import { KEY_COLOR, LINE_HEIGHT } from "../print/printStyles";
import { wrapLine } from "./wrapLine";

/** What needs shaping, reordering or a colour font, or has no width. */
const COMPLEX_CHARACTER =
  /[\p{M}\p{C}\p{Zl}\p{Zp}\p{sc=Hebrew}\p{Emoji_Presentation}\u{10000}-\u{10ffff}]/u;
const MAX_PENDING_PAGE_COUNT = 16;

export interface ListingLine {
  /** In columns. */
  indent: number;
  /** Starts the line, in its own colour. */
  key: string;
  text: string;
}

/** Text in a fixed pitch. */
interface Listing {
  layout: PrintLayout;
  fontSize: number;
  /** In columns, for the wrapped part of a line. */
  hangingIndent: number;
  /** Each starts a page. */
  sections: ListingLine[][];
}

export function loadListingFont(): Promise<Font> {
  return loadFont({ assetName: "mono.ttf" });
}

/** Whether each character of `text` is one glyph of the bundled fixed-pitch font. */
export async function canWriteListing(text: string): Promise<boolean> {
  const { file } = await loadListingFont();
  return [...new Set(text.replace(/[\t\n\f -~]+/g, ""))].every(
    (character) =>
      !COMPLEX_CHARACTER.test(character) && file.hasCharacter(character),
  );
}

function paginateListing({
  layout: { width, height, margin },
  fontSize,
  hangingIndent,
  sections,
}: Listing): ListingLine[][] {
  const columnCount = Math.floor(
    (width - 2 * margin) / (MONOSPACE_ADVANCE * fontSize),
  );
  const rowCount = Math.floor((height - 2 * margin) / (LINE_HEIGHT * fontSize));

  function toRows({ indent, key, text }: ListingLine): ListingLine[] {
    let offset = 0;
    return wrapLine(key + text, columnCount - indent, hangingIndent).map(
      (row, rowIndex) => {
        const keyLength = Math.max(0, key.length - offset);
        offset += row.length;
        return {
          indent: rowIndex > 0 ? indent + hangingIndent : indent,
          key: row.slice(0, keyLength),
          text: row.slice(keyLength).trimEnd(),
        };
      },
    );
  }

  return sections.flatMap((lines) =>
    chunkItems(lines.flatMap(toRows), rowCount),
  );
}

/** Returns a function from text to the string operand that shows it. */
function createTextEncoder(
  font: Font,
  subset: FontSubset,
): (text: string) => string {
  const codesByUnit: (string | undefined)[] = [];
  return (text) => {
    let codes = "";
    for (let index = 0; index < text.length; index++)
      codes += codesByUnit[text.charCodeAt(index)] ??= subset.encodeGlyph(
        font.shapeRun(text.charAt(index), 0, false)[0]!.glyph,
      );
    return `<${codes}>`;
  };
}

/** Makes `listing` the Job's output, several times faster than the print engine does. */
export async function writeListing(
  listing: Listing,
  context: OperationContext,
): Promise<void> {
  const { layout, fontSize } = listing;
  const [pdf, font] = [ObjectModel.create(), await loadListingFont()];
  const subset = new FontSubset(pdf, font);
  const encodeText = createTextEncoder(font, subset);
  const resourcesRef = pdf.createDict({
    Font: PdfDict.of({ Mono: subset.ref }),
  });
  // The ' operator moves down one line before it shows its text.
  const top = layout.height - layout.margin + (LINE_HEIGHT - 1) * fontSize;
  const textState =
    `/Mono ${formatOperator([fontSize], "Tf")}` +
    formatOperator([LINE_HEIGHT * fontSize], "TL") +
    formatOperator([layout.margin, top], "Td");
  const keyColor = formatFillColor(KEY_COLOR);

  function formatRow({ indent, key, text }: ListingLine): string {
    const padding = " ".repeat(indent);
    return key
      ? `${keyColor}${encodeText(padding + key)}' 0 g${encodeText(text)}Tj\n`
      : `${encodeText(padding + text)}'\n`;
  }

  const pages = paginateListing(listing);
  await mapConcurrently(pages, MAX_PENDING_PAGE_COUNT, (rows, pageIndex) => {
    context.reportProgress(pageIndex, pages.length);
    const content = `BT\n${textState}${rows.map(formatRow).join("")}ET\n`;
    return addContentPage(pdf, layout, content, resourcesRef);
  });
  subset.embedFont();
  await writeRewrittenOutput(pdf, context);
}
