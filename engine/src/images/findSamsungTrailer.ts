import { createDataView, readAscii } from "../bytes/binary";

/** The length of the directory, then "SEFT". */
const FOOTER_BYTES = 8;
/** "SEFH", a version and the entry count. */
const HEADER_BYTES = 12;
/** A type, the distance from the block to the directory, and the block's length. */
const ENTRY_BYTES = 12;

/** Returns the offset of the data blocks that Samsung cameras append to a JPEG, or null. */
export function findSamsungTrailer(bytes: Uint8Array): number | null {
  const footerOffset = bytes.length - FOOTER_BYTES;
  if (footerOffset < 0 || readAscii(bytes, footerOffset + 4, 4) !== "SEFT")
    return null;
  const view = createDataView(bytes);
  const directoryOffset = footerOffset - view.getUint32(footerOffset, true);
  if (directoryOffset < 0 || readAscii(bytes, directoryOffset, 4) !== "SEFH")
    return null;
  let maxDistance = 0;
  for (
    let offset = directoryOffset + HEADER_BYTES;
    offset + ENTRY_BYTES <= footerOffset;
    offset += ENTRY_BYTES
  )
    maxDistance = Math.max(maxDistance, view.getUint32(offset + 4, true));
  return maxDistance < directoryOffset ? directoryOffset - maxDistance : null;
}
