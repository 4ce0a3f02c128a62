import type { ComponentType } from "react";
import type { AdSlotProps } from "./ads/AdSlot";
import type { EngineServices } from "./engine/EngineServices";
import type { EngineViewProps } from "./engine/EngineView";
import type { FileExporter } from "./export/FileExporter";
import type { FilePicker, PickedFile } from "./pickers/FilePicker";
import type { SpeechSynthesizer } from "./speech/SpeechSynthesizer";
import type { RemoteServices } from "./remote/RemoteServices";

/** Everything that the app needs from the device. An entry point supplies it. */
export interface Services extends EngineServices, RemoteServices {
  picker: FilePicker;
  exporter: FileExporter;
  speech: SpeechSynthesizer;
  EngineView: ComponentType<EngineViewProps>;
  AdSlot: ComponentType<AdSlotProps>;
  subscribeToIncomingFiles(onFile: (file: PickedFile) => void): () => void;
  checkConnection(): Promise<boolean>;
  /** Fails if no app opens `url`. */
  openUrl(url: string): Promise<unknown>;
  openSystemSettings(): void;
}
