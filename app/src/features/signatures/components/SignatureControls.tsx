import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "../../../app/theme/tokens";
import { AppText } from "../../../common/components/AppText";
import { Icon } from "../../../common/components/Icon";
import { Touchable } from "../../../common/components/Touchable";
import { FloatingPanel } from "../../editor/controls/FloatingBar";
import {
  withPayload,
  type EditorObject,
} from "../../editor/model/EditorObject";
import { useEditor } from "../../editor/state/Editor";
import { updateObject } from "../../editor/state/objectActions";
import { SignBar } from "./SignBar";

/** The controls of a selected signature. */
export function SignatureControls({
  object,
}: {
  object: EditorObject<"signature">;
}): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const isRepeated = object.payload.repeatsOnEveryPage;
  const toggled = withPayload<"signature">(object, {
    repeatsOnEveryPage: !isRepeated,
  });
  return (
    <>
      {editor.canvas.pageSizes.length > 1 && (
        <FloatingPanel>
          <Touchable
            role="checkbox"
            aria-checked={isRepeated}
            onPress={() => updateObject(editor, toggled)}
            style={styles.toggle}
          >
            <Icon
              name={isRepeated ? "checkbox-marked" : "checkbox-blank-outline"}
              size={20}
              color={isRepeated ? "primary" : "textSecondary"}
            />
            <AppText variant="label">{t("signatures.everyPage")}</AppText>
          </Touchable>
        </FloatingPanel>
      )}
      <SignBar />
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    marginVertical: -3,
    paddingHorizontal: 10,
  },
});
