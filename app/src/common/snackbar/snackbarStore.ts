import { create } from "zustand";
import type { ButtonAction } from "../components/Button";

interface SnackbarMessage {
  text: string;
  action?: Omit<ButtonAction, "icon">;
  /** Called when the message is dismissed without its action being pressed. */
  onExpire?(): void;
}

interface SnackbarState {
  message: SnackbarMessage | null;
  /** Distinguishes consecutive messages, so that each gets its full duration. */
  messageCount: number;
  /** The height of the focused screen's bottom bar. */
  bottomOffset: number;
}

export const useSnackbarStore = create<SnackbarState>(() => ({
  message: null,
  messageCount: 0,
  bottomOffset: 0,
}));

function takeMessage(): SnackbarMessage | null {
  const { message } = useSnackbarStore.getState();
  useSnackbarStore.setState({ message: null });
  return message;
}

export function expireSnackbar(): void {
  takeMessage()?.onExpire?.();
}

export function runSnackbarAction(): void {
  takeMessage()?.action?.onPress();
}

export function showSnackbar(message: SnackbarMessage): void {
  expireSnackbar();
  useSnackbarStore.setState(({ messageCount }) => ({
    message,
    messageCount: messageCount + 1,
  }));
}
