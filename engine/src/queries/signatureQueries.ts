import { ToolError } from "@sheaf/common/errors/ToolError";
import {
  traceSignatureQuery,
  typeSignatureQuery,
  type SignatureVariant,
} from "@sheaf/common/queries/signatureQueries";
import { createOutline } from "@sheaf/common/signatures/createOutline";
import { SIGNATURE_FONT_FAMILIES } from "@sheaf/common/text/textStyle";
import { decodeImage } from "../images/decodeImage";
import { loadImage } from "../images/loadImage";
import { traceSignature } from "../signatures/traceSignature";
import { assertNoMissingCharacters, layoutText } from "../text/layoutText";
import { loadFonts } from "../text/loadFonts";
import { getTextPath } from "../text/textOutline";
import { bindQuery, type WorkerFunctions } from "../worker/bindings";

/** Large enough that rounding the path's coordinates loses no detail. */
const OUTLINE_FONT_SIZE = 100;
const MAX_TRACED_SIDE_PIXELS = 1400;

async function typeSignature(text: string): Promise<SignatureVariant[]> {
  const variants = await Promise.all(
    SIGNATURE_FONT_FAMILIES.map(async (font) => {
      const fonts = await loadFonts({ fontFamily: font }, text);
      const layout = layoutText(text, fonts, { fontSize: OUTLINE_FONT_SIZE });
      assertNoMissingCharacters(layout);
      const outline = createOutline(getTextPath(layout));
      return outline ? [{ font, outline }] : [];
    }),
  );
  return variants.flat();
}

export const signatureQueries: WorkerFunctions = {
  ...bindQuery(typeSignatureQuery, (_file, { text }) => typeSignature(text)),

  ...bindQuery(traceSignatureQuery, async (file, _params, context) => {
    const raster = await decodeImage(
      await loadImage(file, context),
      { maxSidePixels: MAX_TRACED_SIDE_PIXELS },
      context,
    );
    const outline = traceSignature(raster);
    if (!outline)
      throw new ToolError("SIGNATURE_NOT_FOUND", "image has no pen strokes");
    return outline;
  }),
};
