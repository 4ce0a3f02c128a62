import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import type { Base64Options } from "@sheaf/common/tools/fromPdf/fromPdfTools";
import { strToU8 } from "fflate";
import type { OperationInputs } from "../../worker/bindings";
import type { OperationContext } from "../../worker/OperationContext";
import { writeChunks } from "../../worker/writeChunks";
import { toBase64 } from "./toDataUrl";

/** A multiple of 3, so that only the last block is padded. */
const BLOCK_BYTES = 3 * 64 * 1024;

function* encodeBlocks(
  prefix: string,
  bytes: Uint8Array,
): Generator<Uint8Array> {
  yield strToU8(prefix);
  for (let offset = 0; offset < bytes.length; offset += BLOCK_BYTES)
    yield strToU8(toBase64(bytes.subarray(offset, offset + BLOCK_BYTES)));
}

export async function convertToBase64(
  [input]: OperationInputs,
  { isDataUrl }: Base64Options,
  context: OperationContext,
): Promise<void> {
  const blocks = encodeBlocks(
    isDataUrl ? `data:${MIME_TYPES.pdf};base64,` : "",
    await context.readFile(input),
  );
  context.addOutput(await writeChunks(blocks, "txt", context), {
    extension: "txt",
  });
}
