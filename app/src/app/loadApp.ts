import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import * as Font from "expo-font";
import { loadDrafts } from "../features/editor/drafts/draftsStore";
import { useToolStylesStore } from "../features/editor/state/toolStyles";
import { loadHistory } from "../features/files/services/historyStore";
import { loadRecoveredPhoto } from "../features/intake/services/recoveredPhotoStore";
import { useSettingsStore } from "../features/settings/services/settingsStore";
import { useSignatureStore } from "../features/signatures/services/signatureStore";
import { useShortcutsStore } from "../features/tools/services/shortcutsStore";
import { ScanDraft } from "../features/toPdf/scan/ScanDraft";
import { useReadingPositionsStore } from "../features/viewer/services/readingPositionsStore";
import { deleteTemporaryFiles } from "../services/files/directories";
import { startTranslations } from "./translations";
import type { AppServices } from "./ServicesContext";

/** Loads what the first screen needs. A failed step leaves its defaults, and the app still opens. */
export async function loadApp({ files, picker }: AppServices): Promise<void> {
  await Promise.allSettled([
    Font.loadAsync({
      Inter_400Regular,
      Inter_500Medium,
      Inter_600SemiBold,
      Inter_700Bold,
      ...MaterialCommunityIcons.font,
    }),
    useSettingsStore.persist.rehydrate(),
    useShortcutsStore.persist.rehydrate(),
    useSignatureStore.persist.rehydrate(),
    useToolStylesStore.persist.rehydrate(),
    useReadingPositionsStore.persist.rehydrate(),
    loadHistory(files),
    loadDrafts(files),
    new ScanDraft(files).deleteUnusedPhotos(),
    loadRecoveredPhoto(picker).finally(() => deleteTemporaryFiles(files)),
  ]);
  await startTranslations();
}
