import type { InputFile } from "@sheaf/common/model/files";
import {
  typeSignatureQuery,
  type SignatureFont,
  type SignatureVariant,
} from "@sheaf/common/queries/signatureQueries";
import type { SignatureOutline } from "@sheaf/common/signatures/signaturePayload";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { translateError } from "../../../common/formatting/translateError";
import { useEngineQuery } from "../../../common/hooks/useEngineQuery";

export interface TypedSignature {
  text: string;
  font: SignatureFont;
  /** Samples of `text`, or of a placeholder while it is blank. */
  variants: SignatureVariant[];
  /** Null until the outline of the current `text` is ready. */
  outline: SignatureOutline | null;
  error?: string;
  setText(text: string): void;
  setFont(font: SignatureFont): void;
}

export function useTypedSignature(
  file: InputFile,
  isEnabled: boolean,
): TypedSignature {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [font, setFont] = useState<SignatureFont>("dancingScript");
  const params = { text: text.trim() || t("signatures.namePlaceholder") };
  const query = useEngineQuery(typeSignatureQuery, file, params, isEnabled);
  const variants = query.data ?? [];
  const isReady = text.trim() !== "" && !query.isLoading;
  const variant = variants.find((candidate) => candidate.font === font);
  return {
    text,
    font,
    variants,
    outline: isReady && variant ? variant.outline : null,
    error: query.error && translateError(t, query.error).message,
    setText,
    setFont,
  };
}
