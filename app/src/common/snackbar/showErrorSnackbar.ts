import { toToolError } from "@sheaf/common/errors/ToolError";
import { t } from "i18next";
import { translateError } from "../formatting/translateError";
import { showSnackbar } from "./snackbarStore";

/** A cancellation shows nothing. */
export function showErrorSnackbar(thrown: unknown): void {
  const error = toToolError(thrown);
  if (error.code !== "CANCELLED")
    showSnackbar({ text: translateError(t, error).message });
}
