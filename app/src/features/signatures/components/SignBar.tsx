import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "../../../common/components/Chip";
import { IconButton } from "../../../common/components/IconButton";
import { useIsNarrowScreen } from "../../../common/hooks/useIsNarrowScreen";
import { ChipRow, FloatingPanel } from "../../editor/controls/FloatingBar";
import { useEditor } from "../../editor/state/Editor";
import {
  selectCurrentSignature,
  useSignatureStore,
  type Signature,
} from "../services/signatureStore";
import { addDate } from "../state/addDate";
import {
  addSignature,
  getDefaultTarget,
  openSignaturePad,
} from "../state/signatureActions";
import { SavedSignaturesSheet } from "./SavedSignaturesSheet";
import { SignatureChip } from "./SignatureChip";

/** The saved signatures, which scroll, followed by Date and New signature, which stay in view. */
export function SignBar(): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const signatures = useSignatureStore((state) => state.signatures);
  const current = useSignatureStore(selectCurrentSignature);
  const [isManaging, setIsManaging] = useState(false);
  const isNarrow = useIsNarrowScreen();
  const scrollView = useRef<ScrollView>(null);
  const openPad = (): void =>
    openSignaturePad(editor, getDefaultTarget(editor));

  function addSavedSignature(signature: Signature): void {
    useSignatureStore.setState({ lastUsedId: signature.id });
    addSignature(editor, signature, getDefaultTarget(editor));
  }

  return (
    <FloatingPanel>
      {current && (
        <ScrollView
          ref={scrollView}
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
        >
          <ChipRow>
            {signatures.map((signature) => (
              <View
                key={signature.id}
                onLayout={({ nativeEvent: { layout } }) => {
                  if (signature === current)
                    scrollView.current?.scrollTo({
                      x: layout.x,
                      animated: false,
                    });
                }}
              >
                <SignatureChip
                  signature={signature}
                  isCurrent={signature === current}
                  onPress={() => addSavedSignature(signature)}
                />
              </View>
            ))}
          </ChipRow>
          <IconButton
            icon="dots-horizontal"
            color="textSecondary"
            label={t("signatures.saved")}
            onPress={() => setIsManaging(true)}
          />
        </ScrollView>
      )}
      <ChipRow>
        {!current && (
          <Chip icon="plus" label={t("signatures.new")} onPress={openPad} />
        )}
        <Chip
          icon={isNarrow ? undefined : "calendar-today"}
          label={t("signatures.date")}
          onPress={() => editor.enqueueTask(() => addDate(editor))}
        />
      </ChipRow>
      {current && (
        <IconButton
          icon="plus"
          color="primary"
          label={t("signatures.new")}
          onPress={openPad}
        />
      )}
      <SavedSignaturesSheet
        isVisible={isManaging}
        onClose={() => setIsManaging(false)}
      />
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({ scroller: { flexGrow: 0 } });
