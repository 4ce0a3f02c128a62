import { requireNativeModule } from "expo";
import { File } from "expo-file-system";
import * as Linking from "expo-linking";
import { Platform } from "react-native";
import type { PickedFile } from "../pickers/FilePicker";

const FALLBACK_NAME = "Document.pdf";
const IOS_INBOX_PATH = /^file:.*[/-]Inbox\/[^/]+$/;

/** Implemented in `app/modules/sheaf-android`. A provider can omit either value. */
interface ContentInfoModule {
  getContentInfo(
    uri: string,
  ): Promise<{ name?: string | null; sizeBytes?: number | null }>;
}

function getNameFromUri(uri: string): string {
  try {
    return /[^/:]+\.pdf$/i.exec(decodeURIComponent(uri))?.[0] ?? FALLBACK_NAME;
  } catch {
    // decodeURIComponent throws on a stray percent sign.
    return FALLBACK_NAME;
  }
}

async function describeContentUri(uri: string): Promise<PickedFile> {
  // A provider that refuses queries can still open the file.
  const info = await requireNativeModule<ContentInfoModule>("ContentInfo")
    .getContentInfo(uri)
    .catch(() => null);
  return {
    uri,
    name: info?.name || getNameFromUri(uri),
    sizeBytes: info?.sizeBytes ?? null,
    isTemporaryCopy: false,
  };
}

function describeFileUri(uri: string): PickedFile {
  return {
    uri,
    name: getNameFromUri(uri),
    sizeBytes: new File(uri).size,
    isTemporaryCopy: IOS_INBOX_PATH.test(uri),
  };
}

/** Resolves with the file that another app opened in Sheaf, or with null for any other link. */
export async function parseIncomingFile(
  uri: string | null,
): Promise<PickedFile | null> {
  if (Platform.OS === "android")
    return uri?.startsWith("content:") ? describeContentUri(uri) : null;
  return uri?.startsWith("file:") ? describeFileUri(uri) : null;
}

/** Reports the file that launched the app, then each later one. Returns the unsubscribe function. */
export function subscribeToIncomingFiles(
  onFile: (file: PickedFile) => void,
): () => void {
  async function handleUri(uri: string | null): Promise<void> {
    const file = await parseIncomingFile(uri);
    if (file) onFile(file);
  }

  void Linking.getInitialURL().then(handleUri);
  const subscription = Linking.addEventListener(
    "url",
    ({ url }) => void handleUri(url),
  );
  return () => subscription.remove();
}
