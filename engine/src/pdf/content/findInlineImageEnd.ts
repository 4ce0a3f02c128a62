/** Compressed data can contain `EI`, but is unlikely to continue with text. */
const END_OPERATOR = /EI(?=\s+Q\s|\s[\s -~]{8}|\s[\s -~]*$|$)/g;
const ASCII85_DATA = /[\s!-uz]*~/y;
const FIRST_FILTER = /\/F(?:ilter)?[\s[]*\/(\w+)/;

function readInteger(header: string, keys: string): number {
  return Number(
    new RegExp(String.raw`/(?:${keys})\s+(\d+)`).exec(header)?.[1] ?? 1,
  );
}

/** A colour space from the page's resources counts as one component. */
function getMinSampleByteCount(header: string): number {
  const [, colorModel = "G"] =
    /\/(?:CS|ColorSpace)\s*\/(?:Device)?(RGB|CMYK)\b/.exec(header) ?? [];
  const rowBitCount =
    readInteger(header, "W|Width") *
    colorModel.length *
    readInteger(header, "BPC|BitsPerComponent");
  return Math.ceil(rowBitCount / 8) * readInteger(header, "H|Height");
}

/** ASCII85 data and uncompressed samples often look like text, so they are measured. */
function findMinDataEnd(content: string, start: number): number {
  const header = content.slice(
    Math.max(0, content.lastIndexOf("BI", start)),
    start,
  );
  const filter = FIRST_FILTER.exec(header)?.[1];
  if (!filter) {
    const end = start + getMinSampleByteCount(header);
    return end < content.length ? end : start;
  }
  ASCII85_DATA.lastIndex = start;
  return filter.includes("85") && ASCII85_DATA.test(content)
    ? ASCII85_DATA.lastIndex
    : start;
}

/** Returns the offset of the `EI` that ends the image whose `ID` ends at `start`. */
export function findInlineImageEnd(content: string, start: number): number {
  END_OPERATOR.lastIndex = findMinDataEnd(content, start);
  return END_OPERATOR.exec(content)?.index ?? content.length;
}
