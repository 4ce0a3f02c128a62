import { Asset } from "expo-asset";
import { ENGINE_ASSETS } from "../../../generated/engineAssets";

/** By asset name. A finished download is not kept, because the system can empty the cache. */
const pendingDownloads = new Map<string, Promise<string>>();

async function downloadAsset(assetName: string): Promise<string> {
  const moduleId = ENGINE_ASSETS[assetName];
  if (moduleId === undefined)
    throw new Error(`no engine asset has assetName "${assetName}"`);
  const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
  if (!localUri) throw new Error(`engine asset "${assetName}" has no localUri`);
  return localUri;
}

/** Concurrent calls share one download: on Android a second one would truncate the file that the first is writing. */
export function loadEngineAsset(assetName: string): Promise<string> {
  const download =
    pendingDownloads.get(assetName) ??
    downloadAsset(assetName).finally(() => pendingDownloads.delete(assetName));
  pendingDownloads.set(assetName, download);
  return download;
}
