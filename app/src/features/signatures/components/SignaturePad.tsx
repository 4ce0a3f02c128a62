import type { InputFile } from "@sheaf/common/model/files";
import type { InkColor } from "@sheaf/common/signatures/signaturePayload";
import { createOutline } from "@sheaf/common/signatures/createOutline";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { AppText } from "../../../common/components/AppText";
import { Button } from "../../../common/components/Button";
import { SegmentedControl } from "../../../common/components/SegmentedControl";
import { useTracedSignature } from "../hooks/useTracedSignature";
import { useTypedSignature } from "../hooks/useTypedSignature";
import {
  SIGNATURE_KINDS,
  type SignatureDraft,
} from "../services/signatureStore";
import { DrawPane } from "./DrawPane";
import { TypePane } from "./TypePane";
import { UploadPane } from "./UploadPane";

/** Every pane has the same height, so that the tabs stay under the thumb. */
const PANE_HEIGHT = 280;
/** In a lower window, such as a phone on its side, the button moves beside the tabs. */
const MIN_STACKED_WINDOW_HEIGHT = 480;

interface SignaturePadProps {
  file: InputFile;
  color: InkColor;
  onSubmit(draft: SignatureDraft): void;
}

export function SignaturePad({
  file,
  color,
  onSubmit,
}: SignaturePadProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useWindowDimensions().height >= MIN_STACKED_WINDOW_HEIGHT;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [kind, setKind] = useState<SignatureDraft["kind"]>("drawn");
  const [strokePaths, setStrokePaths] = useState<string[]>([]);
  const drawn = useMemo(
    () => ({ outline: createOutline(strokePaths.join("")) }),
    [strokePaths],
  );
  const typed = useTypedSignature(file, kind === "typed");
  const uploaded = useTracedSignature();
  const { outline } = { drawn, typed, uploaded }[kind];

  function submitSignature(): void {
    if (!outline) return;
    Keyboard.dismiss();
    const typedText = kind === "typed" ? typed.text.trim() : null;
    const font = kind === "typed" ? typed.font : null;
    onSubmit({ kind, outline, color, typedText, font });
  }

  const submitButton = (
    <Button
      isCompact={!isStacked}
      label={t("signatures.addToPage")}
      isDisabled={!outline}
      onPress={submitSignature}
    />
  );
  return (
    <>
      <View style={styles.header}>
        <View style={styles.tabs}>
          <SegmentedControl
            label={t("signatures.method")}
            choices={SIGNATURE_KINDS.map((value) => ({
              value,
              label: t(`signatures.kinds.${value}.action`),
            }))}
            value={kind}
            onChange={setKind}
          />
        </View>
        {!isStacked && submitButton}
      </View>
      <View style={styles.pane}>
        {kind === "drawn" && (
          <DrawPane
            strokePaths={strokePaths}
            color={color}
            onChange={setStrokePaths}
          />
        )}
        {kind === "typed" && <TypePane {...typed} color={color} />}
        {kind === "uploaded" && <UploadPane {...uploaded} color={color} />}
      </View>
      {isStacked && submitButton}
      {isStacked && !isKeyboardVisible && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t("signatures.keptOnDevice")}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", gap: 12 },
  tabs: { flex: 1 },
  pane: { height: PANE_HEIGHT, flexShrink: 1, gap: 10 },
});
