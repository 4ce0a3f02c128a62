import { toToolError } from "@sheaf/common/errors/ToolError";
import { IMAGE_MIME_TYPES } from "@sheaf/common/images/imageTypes";
import { traceSignatureQuery } from "@sheaf/common/queries/signatureQueries";
import type { SignatureOutline } from "@sheaf/common/signatures/signaturePayload";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../app/ServicesContext";
import { translateError } from "../../../common/formatting/translateError";
import { useAsyncAction } from "../../../common/hooks/useAsyncAction";
import { importSource } from "../../intake/services/importSource";
import { openPicker, type PickerKind } from "../../intake/services/openPicker";

const PICKER_RULES = { inputTypes: IMAGE_MIME_TYPES, maxInputs: 1 };

export interface TracedSignature {
  outline: SignatureOutline | null;
  error?: string;
  isBusy: boolean;
  pickPicture(kind: PickerKind): void;
}

/** Traces a picked picture. Only the outline is kept: the picture's copy is deleted at once. */
export function useTracedSignature(): TracedSignature {
  const { t } = useTranslation();
  const { engine, intake, picker } = useServices();
  const [outline, setOutline] = useState<SignatureOutline | null>(null);
  const [error, setError] = useState<string>();

  const action = useAsyncAction(async (kind: PickerKind) => {
    const [source] = await openPicker(picker, kind, PICKER_RULES);
    if (!source) return;
    setError(undefined);
    const file = await importSource(intake, source, PICKER_RULES);
    try {
      setOutline(await engine.runQuery(traceSignatureQuery, file, null));
    } catch (thrown) {
      setError(translateError(t, toToolError(thrown)).message);
    } finally {
      await intake.releaseFile(file);
    }
  });

  return { outline, error, isBusy: action.isRunning, pickPicture: action.run };
}
