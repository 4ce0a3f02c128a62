import { strFromU8 } from "fflate";
import { readPackageParts } from "../../operations/toPdf/office/readPackageParts";

const WORKBOOK_PATH = "xl/workbook.xml";
const CELLS_ELEMENT = /<(\w+:)?sheetData\b[^]*<\/\1sheetData>/;

/** Returns no bytes for a missing part. */
export function readPart(
  archive: Uint8Array,
  path: string,
): Uint8Array<ArrayBuffer> {
  return (
    readPackageParts(archive, ({ name }) => name === path)[path] ??
    new Uint8Array()
  );
}

/** Returns null for a picture that the web view cannot decode. */
export function decodePicture(
  archive: Uint8Array,
  path: string,
): Promise<ImageBitmap | null> {
  return createImageBitmap(new Blob([readPart(archive, path)])).catch(
    () => null,
  );
}

export function parseXml(xml: string): Document {
  return new DOMParser().parseFromString(xml, "application/xml");
}

export function readXmlPart(archive: Uint8Array, path: string): Document {
  return parseXml(strFromU8(readPart(archive, path)));
}

export function readNumber(
  element: Element | null | undefined,
  name: string,
  defaultValue: number,
): number {
  const value = parseFloat(element?.getAttribute(name) ?? "");
  return Number.isFinite(value) ? value : defaultValue;
}

export function readBoolean(
  element: Element | null | undefined,
  name: string,
  defaultValue = false,
): boolean {
  const value = element?.getAttribute(name);
  return value ? ["1", "true"].includes(value) : defaultValue;
}

/** Returns the path of the part that the part at `sourcePath` refers to by `relationshipId`. */
export function findRelatedPath(
  archive: Uint8Array,
  sourcePath: string,
  relationshipId: string | null | undefined,
): string {
  const relationships = readXmlPart(
    archive,
    sourcePath.replace(/[^/]*$/, "_rels/$&.rels"),
  ).querySelectorAll("Relationship");
  const target =
    [...relationships]
      .find((element) => element.getAttribute("Id") === relationshipId)
      ?.getAttribute("Target") ?? "";
  if (target.startsWith("/")) return target.slice(1);
  const segments = sourcePath.split("/").slice(0, -1);
  for (const segment of target.split("/")) {
    if (segment === "..") segments.pop();
    else if (segment !== ".") segments.push(segment);
  }
  return segments.join("/");
}

export function findSheetPath(archive: Uint8Array, sheetIndex: number): string {
  const sheets = readXmlPart(archive, WORKBOOK_PATH).querySelectorAll("sheet");
  return findRelatedPath(
    archive,
    WORKBOOK_PATH,
    sheets[sheetIndex]?.getAttribute("r:id"),
  );
}

/**
 * Returns a sheet's XML without its cells, which are too many to build a DOM of.
 * Call after the library has parsed the sheet, which limits its unpacked size.
 */
export function readSheetXml(archive: Uint8Array, sheetPath: string): Document {
  const xml = strFromU8(readPart(archive, sheetPath));
  return parseXml(xml.replace(CELLS_ELEMENT, ""));
}
