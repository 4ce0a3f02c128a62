import { File } from "expo-file-system";
import * as Linking from "expo-linking";
import { Platform } from "react-native";
import type { PickedFile } from "../pickers/FilePicker";

const FALLBACK_NAME = "Document.pdf";
const IOS_INBOX_PATH = /^file:.*[/-]Inbox\/[^/]+$/;

function getDisplayName(uri: string): string {
  try {
    return /[^/:]+\.pdf$/i.exec(decodeURIComponent(uri))?.[0] ?? FALLBACK_NAME;
  } catch {
    // decodeURIComponent throws on a stray percent sign.
    return FALLBACK_NAME;
  }
}

/** Returns the file that another app opened in Sheaf, or null for any other link. */
export function parseIncomingFile(uri: string | null): PickedFile | null {
  if (!uri?.startsWith(Platform.OS === "android" ? "content:" : "file:"))
    return null;
  return {
    uri,
    name: getDisplayName(uri),
    sizeBytes: new File(uri).size,
    isTemporaryCopy: IOS_INBOX_PATH.test(uri),
  };
}

/** Reports the file that launched the app, then each later one. Returns the unsubscribe function. */
export function subscribeToIncomingFiles(
  onFile: (file: PickedFile) => void,
): () => void {
  function handleUri(uri: string | null): void {
    const file = parseIncomingFile(uri);
    if (file) onFile(file);
  }

  void Linking.getInitialURL().then(handleUri);
  const subscription = Linking.addEventListener("url", ({ url }) =>
    handleUri(url),
  );
  return () => subscription.remove();
}
