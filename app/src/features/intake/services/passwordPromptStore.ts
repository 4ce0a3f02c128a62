import { ToolError } from "@sheaf/common/errors/ToolError";
import { create } from "zustand";
import type { PickedFile } from "../../../services/pickers/FilePicker";

interface PasswordRequest {
  source: PickedFile;
  wasRejected: boolean;
  isChecking: boolean;
  submitPassword(password: string): void;
  cancel(): void;
}

export const usePasswordPromptStore = create<{
  request: PasswordRequest | null;
}>(() => ({ request: null }));

/** Has no effect if the prompt of another file has replaced that of `source`. */
export function closePasswordPrompt(source: PickedFile): void {
  if (usePasswordPromptStore.getState().request?.source === source)
    usePasswordPromptStore.setState({ request: null });
}

/**
 * Fails with CANCELLED when the user cancels. The prompt stays open between attempts,
 * until `closePasswordPrompt`, so `onCancel` can also be called after a password was returned.
 */
export function promptForPassword(
  source: PickedFile,
  error: ToolError,
  onCancel: () => void,
): Promise<string> {
  const openRequest = usePasswordPromptStore.getState().request;
  if (openRequest?.source !== source) openRequest?.cancel();
  return new Promise((resolve, reject) => {
    const request: PasswordRequest = {
      source,
      wasRejected: error.code === "WRONG_PASSWORD",
      isChecking: false,
      submitPassword(password) {
        usePasswordPromptStore.setState({
          request: { ...request, wasRejected: false, isChecking: true },
        });
        resolve(password);
      },
      cancel() {
        closePasswordPrompt(source);
        onCancel();
        reject(new ToolError("CANCELLED", "password prompt was dismissed"));
      },
    };
    usePasswordPromptStore.setState({ request });
  });
}
