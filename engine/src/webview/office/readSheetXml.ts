import { strFromU8, unzipSync } from "fflate";

const WORKBOOK_PATH = "xl/workbook.xml";
const RELATIONSHIPS_PATH = "xl/_rels/workbook.xml.rels";
const CELLS_ELEMENT = /<(\w+:)?sheetData\b[^]*<\/\1sheetData>/;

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

/**
 * Returns a sheet's XML without its cells, which are too many to build a DOM of.
 * Call after the library has parsed the sheet, which limits its unpacked size.
 */
export function readSheetXml(
  archive: Uint8Array,
  sheetIndex: number,
): Document {
  const xml = readPart(archive, findSheetPath(archive, sheetIndex));
  return parseXml(xml.replace(CELLS_ELEMENT, ""));
}
