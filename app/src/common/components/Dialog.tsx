import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Modal, Portal } from "react-native-paper";
import { createStylesHook } from "../../app/theme/theme";
import { RADII, SCREEN_MARGIN } from "../../app/theme/tokens";
import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";

const MAX_WIDTH = 420;

interface DialogProps {
  title: string;
  message?: string;
  confirmButton: ButtonProps;
  /** Defaults to Cancel, which calls `onClose`. */
  secondaryButton?: ButtonProps;
  onClose(): void;
  children?: ReactNode;
}

/** A dialog that shows for as long as it is mounted. */
export function Dialog(props: DialogProps): ReactElement {
  return (
    <Portal>
      <DialogPanel {...props} />
    </Portal>
  );
}

/** The dialog without its Portal, for a caller whose state must live inside one. */
export function DialogPanel({
  title,
  message,
  confirmButton,
  secondaryButton,
  onClose,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  // On iOS, Paper applies maxWidth to an inner layer and paints the outer one too.
  const width = Math.min(
    useWindowDimensions().width - 2 * SCREEN_MARGIN,
    MAX_WIDTH,
  );
  return (
    <Modal
      visible
      onDismiss={onClose}
      overlayAccessibilityLabel={t("common.close")}
      style={{ paddingBottom: keyboardHeight }}
      contentContainerStyle={[styles.panel, { width }]}
    >
      <ScrollView
        role="dialog"
        aria-label={title}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {message ? <AppText color="textSecondary">{message}</AppText> : null}
        {children}
        <View style={styles.buttons}>
          <Button
            variant="tonal"
            label={t("common.cancel")}
            onPress={onClose}
            style={styles.button}
            {...secondaryButton}
          />
          <Button style={styles.button} {...confirmButton} />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    flexShrink: 1,
    maxHeight: "100%",
    marginVertical: 8,
    alignSelf: "center",
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: 12, padding: 20 },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    gap: 10,
    marginTop: 6,
  },
  button: { flexGrow: 1, minWidth: "45%" },
}));
