import { createUuid } from "@sheaf/common/model/createUuid";
import { signaturePayloadSchema } from "@sheaf/common/signatures/signaturePayload";
import { SIGNATURE_FONT_FAMILIES } from "@sheaf/common/text/textStyle";
import { t } from "i18next";
import * as z from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { showSnackbar } from "../../../common/snackbar/snackbarStore";
import { createPersistOptions } from "../../../services/storage/createPersistOptions";

const FORMAT_VERSION = 1;
export const MAX_SIGNATURE_COUNT = 5;
export const SIGNATURE_KINDS = ["drawn", "typed", "uploaded"] as const;

const signatureSchema = signaturePayloadSchema
  .pick({ outline: true, color: true })
  .extend({
    id: z.string(),
    kind: z.enum(SIGNATURE_KINDS),
    typedText: z.string().nullable(),
    font: z.enum(SIGNATURE_FONT_FAMILIES).nullable(),
    createdAt: z.string(),
  });

export type Signature = z.infer<typeof signatureSchema>;
export type SignatureDraft = Omit<Signature, "id" | "createdAt">;

const storeSchema = z.object({
  signatures: z
    .array(z.unknown())
    .catch([])
    .transform((records) =>
      records.flatMap((record) => signatureSchema.safeParse(record).data ?? []),
    ),
  lastUsedId: z.string().nullable().catch(null),
});

type SignatureState = z.infer<typeof storeSchema>;

export const useSignatureStore = create(
  persist(
    (): SignatureState => ({ signatures: [], lastUsedId: null }),
    createPersistOptions("signatures", FORMAT_VERSION, storeSchema, () =>
      showSnackbar({ text: t("signatures.storeFailed") }),
    ),
  ),
);

/** Returns the signature that a tap on the page adds. */
export function selectCurrentSignature({
  signatures,
  lastUsedId,
}: SignatureState): Signature | undefined {
  return signatures.find(({ id }) => id === lastUsedId) ?? signatures[0];
}

/** Returns false, and saves nothing, if the store is full and `replacedId` frees no slot. */
export function saveSignature(
  draft: SignatureDraft,
  replacedId?: string,
): boolean {
  const keptSignatures = useSignatureStore
    .getState()
    .signatures.filter(({ id }) => id !== replacedId);
  if (keptSignatures.length >= MAX_SIGNATURE_COUNT) return false;
  const createdAt = new Date().toISOString();
  const signature = { ...draft, id: createUuid(), createdAt };
  useSignatureStore.setState({
    signatures: [...keptSignatures, signature],
    lastUsedId: signature.id,
  });
  return true;
}

/** Returns a function that restores the signature, unless a new one has filled the store. */
export function deleteSignature(signature: Signature): () => void {
  useSignatureStore.setState(({ signatures }) => ({
    signatures: signatures.filter(({ id }) => id !== signature.id),
  }));
  return () => {
    const { signatures } = useSignatureStore.getState();
    if (signatures.length >= MAX_SIGNATURE_COUNT) return;
    useSignatureStore.setState({
      signatures: [...signatures, signature].sort((first, second) =>
        first.createdAt.localeCompare(second.createdAt),
      ),
    });
  };
}
