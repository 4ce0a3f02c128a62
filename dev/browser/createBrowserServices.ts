import { loadEngineAsset } from "@sheaf/app/services/engine/loadEngineAsset";
import { postWithXhr } from "@sheaf/app/services/remote/postWithXhr";
import type { Services } from "@sheaf/app/services/Services";
import { selectRemoteServices } from "../fakes/selectRemoteServices";
import { createBrowserFileExporter } from "./browserFileExporter";
import {
  createBrowserFilePicker,
  subscribeToDroppedFiles,
} from "./browserFilePicker";
import { createBrowserFileStorage } from "./browserFileStorage";
import { createBrowserSystemServices } from "./browserSystemServices";
import { createBrowserSpeechSynthesizer } from "./browserSpeechSynthesizer";
import { IframeEngineView } from "./IframeEngineView";

export function createBrowserServices(): Omit<Services, "AdSlot"> {
  const files = createBrowserFileStorage();
  const checkConnection = async (): Promise<boolean> => navigator.onLine;
  const query = new URLSearchParams(location.search);
  const server = query.get("server") ?? process.env.EXPO_PUBLIC_SERVER_URL;
  return {
    ...selectRemoteServices(
      server,
      { files, checkConnection },
      async (upload) => {
        const content = await (
          await fetch(files.getImageUri(upload.file.uri))
        ).blob();
        return postWithXhr(
          files,
          upload,
          new File([content], upload.file.name),
        );
      },
    ),
    files,
    picker: createBrowserFilePicker(files, query.get("camera")),
    exporter: createBrowserFileExporter(files),
    ...createBrowserSystemServices(files),
    speech: createBrowserSpeechSynthesizer(),
    canWebViewReadFiles: false,
    EngineView: IframeEngineView,
    loadEngineAsset,
    subscribeToIncomingFiles: subscribeToDroppedFiles,
    checkConnection,
    openUrl: async (url) => window.open(url, "_blank", "noopener"),
    openSystemSettings: () =>
      console.info("A phone would open its settings now."),
  };
}
