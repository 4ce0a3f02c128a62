import { strFromU8, unzipSync } from "fflate";

const WORKBOOK_PATH = "xl/workbook.xml";
const RELATIONSHIPS_PATH = "xl/_rels/workbook.xml.rels";
const LANDSCAPE_SETUP = /<(\w+:)?pageSetup [^>]*orientation="landscape"/;

/** What the layout library does not read from a sheet. */
export interface PrintSettings {
  isLandscape: boolean;
  /** In Excel's notation, such as `&CPage &P`. */
  header: string;
  footer: string;
}

function readPart(archive: Uint8Array, path: string): string {
  const part = unzipSync(archive, { filter: ({ name }) => name === path })[
    path
  ];
  return part ? strFromU8(part) : "";
}

function parseXml(xml: string): Document {
  return new DOMParser().parseFromString(xml, "application/xml");
}

function findSheetPath(archive: Uint8Array, sheetIndex: number): string {
  const sheet = parseXml(readPart(archive, WORKBOOK_PATH)).querySelectorAll(
    "sheet",
  )[sheetIndex];
  const target = [
    ...parseXml(readPart(archive, RELATIONSHIPS_PATH)).querySelectorAll(
      "Relationship",
    ),
  ]
    .find(
      (relationship) =>
        relationship.getAttribute("Id") === sheet?.getAttribute("r:id"),
    )
    ?.getAttribute("Target");
  return target?.startsWith("/") ? target.slice(1) : `xl/${target}`;
}

/** Call after the library has parsed the sheet, which limits its unpacked size. */
export function readPrintSettings(
  archive: Uint8Array,
  sheetIndex: number,
): PrintSettings {
  // The settings follow the cells, which are too many to build a DOM of.
  const xml = readPart(archive, findSheetPath(archive, sheetIndex));
  // A custom view, which comes earlier, has settings of its own.
  const settingsXml = xml.slice(
    Math.max(xml.lastIndexOf("sheetData"), xml.lastIndexOf("customSheetViews")),
  );
  function readElementText(name: string): string {
    const [, content = ""] =
      new RegExp(`<(?:\\w+:)?${name}[^>]*>([^<]*)`).exec(settingsXml) ?? [];
    return parseXml(`<text>${content}</text>`).documentElement.textContent;
  }
  return {
    isLandscape: LANDSCAPE_SETUP.test(settingsXml),
    header: readElementText("oddHeader"),
    footer: readElementText("oddFooter"),
  };
}
