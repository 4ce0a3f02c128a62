import { hasXrefStream } from "../syntax/parseFile";
import type { ObjectModel } from "./ObjectModel";
import { OBJECT_STREAM_VERSION, Rewriter } from "./Rewriter";

export interface RewriteOptions {
  /** Raises a version below 1.5, which has no object streams, for a smaller file. */
  forcesObjectStreams?: boolean;
}

/** Yields a complete file in chunks, so that no second copy of it is in memory. */
export function serializeRewrite(
  pdf: ObjectModel,
  { forcesObjectStreams = false }: RewriteOptions,
): Generator<Uint8Array> {
  // Its signatures cover the old bytes, and Acrobat locks a form whose usage rights fail.
  pdf.getCatalog().delete("Perms");
  const { version } = pdf.source;
  const raisesVersion =
    (forcesObjectStreams || hasXrefStream(pdf.source)) &&
    version < OBJECT_STREAM_VERSION;
  return new Rewriter(pdf, {
    trailer: pdf.trailer,
    minimizesSize: forcesObjectStreams,
  }).serializeFile(raisesVersion ? OBJECT_STREAM_VERSION : version);
}
