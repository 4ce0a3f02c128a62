import { ToolError } from "@sheaf/common/errors/ToolError";
import { create } from "zustand";

interface PasswordRequest {
  fileName: string;
  wasRejected: boolean;
  isChecking: boolean;
  submitPassword(password: string): void;
  cancel(): void;
}

export const usePasswordPromptStore = create<{
  request: PasswordRequest | null;
}>(() => ({ request: null }));

export function closePasswordPrompt(): void {
  usePasswordPromptStore.setState({ request: null });
}

/** Fails with CANCELLED when the user cancels. The prompt stays open between attempts, until `closePasswordPrompt`. */
export function promptForPassword(
  fileName: string,
  error: ToolError,
): Promise<string> {
  usePasswordPromptStore.getState().request?.cancel();
  return new Promise((resolve, reject) => {
    const request: PasswordRequest = {
      fileName,
      wasRejected: error.code === "WRONG_PASSWORD",
      isChecking: false,
      submitPassword(password) {
        usePasswordPromptStore.setState({
          request: { ...request, wasRejected: false, isChecking: true },
        });
        resolve(password);
      },
      cancel: () =>
        reject(new ToolError("CANCELLED", "password prompt was dismissed")),
    };
    usePasswordPromptStore.setState({ request });
  });
}
