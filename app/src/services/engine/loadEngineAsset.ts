import { Asset } from "expo-asset";
import { ENGINE_ASSETS } from "../../../generated/engineAssets";

export async function loadEngineAsset(assetName: string): Promise<string> {
  const moduleId = ENGINE_ASSETS[assetName];
  if (moduleId === undefined)
    throw new Error(`no engine asset has assetName "${assetName}"`);
  const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
  if (!localUri) throw new Error(`engine asset "${assetName}" has no localUri`);
  return localUri;
}
