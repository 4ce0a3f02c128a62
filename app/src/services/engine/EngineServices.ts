import type { FileStorage } from "../files/FileStorage";

/** The device services that the engine reaches through the bridge. */
export interface EngineServices {
  files: FileStorage;
  /** Returns a URI of a bundled engine asset that `files` can read. */
  loadEngineAsset(assetName: string): Promise<string>;
}
