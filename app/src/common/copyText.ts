import * as Clipboard from "expo-clipboard";
import { t } from "i18next";
import { showErrorSnackbar } from "./snackbar/showErrorSnackbar";
import { showSnackbar } from "./snackbar/snackbarStore";

/** Puts `text` on the clipboard and confirms it in a snackbar. */
export function copyText(text: string): void {
  Clipboard.setStringAsync(text).then(
    () => showSnackbar({ text: t("common.copied") }),
    showErrorSnackbar,
  );
}
