import { loadEngineAsset } from "@sheaf/app/services/engine/loadEngineAsset";
import type { Services } from "@sheaf/app/services/Services";
import { createBrowserFileExporter } from "./browserFileExporter";
import {
  browserFilePicker,
  subscribeToDroppedFiles,
} from "./browserFilePicker";
import { createBrowserFileStorage } from "./browserFileStorage";
import { createBrowserSystemServices } from "./browserSystemServices";
import { createBrowserSpeechSynthesizer } from "./browserSpeechSynthesizer";
import { IframeEngineView } from "./IframeEngineView";

export function createBrowserServices(): Omit<Services, "AdSlot"> {
  const files = createBrowserFileStorage();
  return {
    files,
    picker: browserFilePicker,
    exporter: createBrowserFileExporter(files),
    ...createBrowserSystemServices(files),
    speech: createBrowserSpeechSynthesizer(),
    EngineView: IframeEngineView,
    loadEngineAsset,
    subscribeToIncomingFiles: subscribeToDroppedFiles,
    checkConnection: async () => navigator.onLine,
    openUrl: async (url) => window.open(url, "_blank", "noopener"),
    openSystemSettings: () =>
      console.info("A phone would open its settings now."),
  };
}
