import type { ReactElement } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Portal, Snackbar } from "react-native-paper";
import { createStylesHook } from "../../app/theme/theme";
import {
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  RADII,
} from "../../app/theme/tokens";
import {
  expireSnackbar,
  runSnackbarAction,
  useSnackbarStore,
} from "./snackbarStore";

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;

export function SnackbarHost(): ReactElement | null {
  const { message, messageCount, bottomOffset } = useSnackbarStore();
  const styles = useStyles();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  if (!message) return null;

  // Paper also dismisses after the action, which may have shown the next message.
  function dismissMessage(): void {
    if (useSnackbarStore.getState().message === message) expireSnackbar();
  }

  return (
    // A new Portal is drawn above the sheets that are already open.
    <Portal key={messageCount}>
      <Snackbar
        visible
        duration={message.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
        action={
          message.action && {
            label: message.action.label,
            onPress: runSnackbarAction,
            contentStyle: styles.action,
          }
        }
        onDismiss={dismissMessage}
        wrapperStyle={[
          styles.wrapper,
          { bottom: bottomOffset + keyboardHeight },
        ]}
        style={styles.snackbar}
      >
        {message.text}
      </Snackbar>
    </Portal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  wrapper: {
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    paddingHorizontal: 8,
    paddingBottom: 0,
  },
  action: { minHeight: MIN_TOUCH_SIZE },
  snackbar: {
    borderWidth: 1,
    borderRadius: RADII.badge,
    borderColor: colors.textSecondary,
  },
}));
