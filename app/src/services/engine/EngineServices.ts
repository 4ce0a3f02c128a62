import type { FileStorage } from "../files/FileStorage";
import type { ImageManipulator } from "../images/ImageManipulator";
import type { Printer } from "../printing/Printer";

/** The device services that the engine reaches through the bridge. */
export interface EngineServices {
  files: FileStorage;
  /** Android's web view can read a file:// URL; that of iOS cannot. */
  canWebViewReadFiles: boolean;
  imageManipulator: ImageManipulator;
  printer: Printer;
  /** Returns a URI of a bundled engine asset that `files` can read. */
  loadEngineAsset(assetName: string): Promise<string>;
}
