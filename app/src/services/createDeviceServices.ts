import * as Linking from "expo-linking";
import { Platform } from "react-native";
import { TipsAdSlot } from "./ads/TipsAdSlot";
import { DeviceEngineView } from "./engine/DeviceEngineView";
import { loadEngineAsset } from "./engine/loadEngineAsset";
import { createDeviceFileExporter } from "./export/deviceFileExporter";
import { createDeviceFileStorage } from "./files/deviceFileStorage";
import { createExpoImageManipulator } from "./images/expoImageManipulator";
import { subscribeToIncomingFiles } from "./incoming/incomingFiles";
import { checkConnection } from "./network/checkConnection";
import { createDeviceFilePicker } from "./pickers/deviceFilePicker";
import { androidPrinter } from "./printing/androidPrinter";
import { createIosPrinter } from "./printing/iosPrinter";
import { createHttpServices } from "./remote/createHttpServices";
import { postWithXhr } from "./remote/postWithXhr";
import type { Services } from "./Services";
import { createExpoSpeechSynthesizer } from "./speech/expoSpeechSynthesizer";

export function createDeviceServices(): Services {
  const files = createDeviceFileStorage();
  return {
    files,
    picker: createDeviceFilePicker(files),
    exporter: createDeviceFileExporter(files),
    imageManipulator: createExpoImageManipulator(files),
    printer:
      Platform.OS === "android" ? androidPrinter : createIosPrinter(files),
    speech: createExpoSpeechSynthesizer(),
    ...createHttpServices(process.env.EXPO_PUBLIC_SERVER_URL, files, (upload) =>
      postWithXhr(files, upload),
    ),
    canWebViewReadFiles: Platform.OS === "android",
    EngineView: DeviceEngineView,
    AdSlot: TipsAdSlot,
    loadEngineAsset,
    subscribeToIncomingFiles,
    checkConnection,
    openUrl: Linking.openURL,
    openSystemSettings: () => void Linking.openSettings(),
  };
}
