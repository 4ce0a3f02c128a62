import type { PDF } from "@libpdf/core";
import { OBJECT_STREAM_VERSION, Rewriter } from "./Rewriter";

export interface RewriteOptions {
  /** Raises a version below 1.5, which has no object streams, for a smaller file. */
  forcesObjectStreams?: boolean;
}

/** Yields a complete file in chunks, so that no second copy of it is in memory. */
export function serializeRewrite(
  pdf: PDF,
  sourceBytes: Uint8Array,
  { forcesObjectStreams = false }: RewriteOptions,
): Generator<Uint8Array> {
  pdf.fonts.finalize(true);
  // Its signatures cover the old bytes, and Acrobat locks a form whose usage rights fail.
  pdf.getCatalog().delete("Perms");
  const raisesVersion =
    (forcesObjectStreams || pdf.usesXRefStreams) &&
    pdf.version < OBJECT_STREAM_VERSION;
  return new Rewriter(pdf, {
    sourceBytes,
    trailer: pdf.context.info.trailer,
    minimizesSize: forcesObjectStreams,
  }).serializeFile(raisesVersion ? OBJECT_STREAM_VERSION : pdf.version);
}
