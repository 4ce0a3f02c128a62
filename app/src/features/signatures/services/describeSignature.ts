import type { TFunction } from "i18next";
import type { Signature } from "./signatureStore";

export function describeSignature(
  t: TFunction,
  { kind, typedText }: Signature,
): string {
  return typedText ?? t(`signatures.kinds.${kind}.name`);
}
