import {
  INK_COLORS,
  type InkColor,
} from "@sheaf/common/signatures/signaturePayload";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ColorSwatches } from "../../../common/components/ColorSwatches";
import { Sheet } from "../../../common/components/Sheet";
import { useEditor, useEditorState } from "../../editor/state/Editor";
import { saveSignature, type SignatureDraft } from "../services/signatureStore";
import { addSignature } from "../state/signatureActions";
import { ReplaceSignatureSheet } from "./ReplaceSignatureSheet";
import { SignaturePad } from "./SignaturePad";

/** Creates a signature, saves it, and adds it where the user asked to sign. */
export function SignaturePadSheet(): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const target = useEditorState((state) => state.signaturePadTarget);
  const [color, setColor] = useState<InkColor>(INK_COLORS.blue);
  const [unsavedDraft, setUnsavedDraft] = useState<SignatureDraft | null>(null);
  const closePad = (): void =>
    editor.store.setState({ signaturePadTarget: null });

  function finishSigning(draft: SignatureDraft): void {
    setUnsavedDraft(null);
    closePad();
    if (target) addSignature(editor, draft, target);
  }

  function submitDraft(draft: SignatureDraft, replacedId?: string): void {
    // A second tap can arrive while the sheet is closing.
    if (!target) return;
    if (saveSignature(draft, replacedId)) finishSigning(draft);
    else setUnsavedDraft(draft);
  }

  return (
    <>
      <Sheet
        isVisible={target !== null}
        isScrollable={false}
        title={t("signatures.new")}
        headerAccessory={
          <ColorSwatches
            label={t("signatures.ink")}
            presets={Object.values(INK_COLORS)}
            allowsCustomColor={false}
            value={color}
            onChange={(preset) => setColor(preset as InkColor)}
          />
        }
        onClose={closePad}
      >
        <SignaturePad file={editor.file} color={color} onSubmit={submitDraft} />
      </Sheet>
      <ReplaceSignatureSheet
        isVisible={unsavedDraft !== null}
        onReplace={(id) => unsavedDraft && submitDraft(unsavedDraft, id)}
        onUseOnce={() => unsavedDraft && finishSigning(unsavedDraft)}
        onClose={() => setUnsavedDraft(null)}
      />
    </>
  );
}
