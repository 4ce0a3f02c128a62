import { readAscii } from "../../bytes/binary";
import { PERCENT } from "../../pdf/syntax/ascii";

const END_MARKER = "%%EOF";
const HEADER_BYTES = 1024;

/** Each revision ends in a marker. A linearized file has one more, after its first page's index. */
export function countEarlierRevisions(bytes: Uint8Array): number {
  let markerCount = 0;
  let offset = bytes.indexOf(PERCENT);
  for (; offset >= 0; offset = bytes.indexOf(PERCENT, offset + 1)) {
    const isMarker =
      bytes[offset + 1] === PERCENT &&
      readAscii(bytes, offset, END_MARKER.length) === END_MARKER;
    if (isMarker) markerCount++;
  }
  const isLinearized = readAscii(bytes, 0, HEADER_BYTES).includes(
    "/Linearized",
  );
  return Math.max(0, markerCount - (isLinearized ? 2 : 1));
}
