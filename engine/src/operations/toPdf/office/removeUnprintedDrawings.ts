import { rewritePackageParts } from "./rewritePackageParts";

const DRAWING_PART = /^xl\/drawings\/[^/]+\.xml$/;
const ANCHOR = /<((?:\w+:)?(?:twoCell|oneCell|absolute)Anchor)\b.*?<\/\1>/gs;
const UNPRINTED_FLAG = /fPrintsWithSheet="(?:0|false)"/;

/** The layout library ignores the "Print object" setting of a shape, picture or chart. */
export function removeUnprintedDrawings(
  archive: Uint8Array<ArrayBuffer>,
): Uint8Array<ArrayBuffer> {
  return rewritePackageParts(archive, DRAWING_PART, (xml) =>
    xml.replace(ANCHOR, (anchor) =>
      UNPRINTED_FLAG.test(anchor) ? "" : anchor,
    ),
  );
}
