import type { ProtectOptions } from "@sheaf/common/tools/privacy/passwordTools";
import { getOpenDocument } from "../pdf/PdfDocument";
import { writeDocumentOutput } from "../pdf/writeDocumentOutput";
import type { OperationInputs } from "../worker/bindings";
import type { OperationContext } from "../worker/OperationContext";

const ALL_PERMISSIONS = 0xf3c;

/** Encrypts with AES-256, revision 6. One password both opens and owns the file. */
export async function protectFile(
  [input]: OperationInputs,
  { newPassword: password }: ProtectOptions,
  context: OperationContext,
): Promise<void> {
  const document = await getOpenDocument(input, context);
  const { runtime, pointer } = document;
  if (
    !runtime.fn.EPDF_SetEncryption(pointer, password, password, ALL_PERMISSIONS)
  )
    throw new Error("EPDF_SetEncryption failed");
  await writeDocumentOutput(
    document,
    { inputBytes: input.sizeBytes, password },
    context,
  );
}

export async function unlockFile(
  [input]: OperationInputs,
  _options: unknown,
  context: OperationContext,
): Promise<void> {
  await writeDocumentOutput(
    await getOpenDocument(input, context),
    { inputBytes: input.sizeBytes, password: null, removesEncryption: true },
    context,
  );
}
