import path from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT_DIRECTORY = path.resolve(
  fileURLToPath(import.meta.url),
  "../../..",
);
export const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, "app/generated");

// Metro would parse a .js file as source, so other types end in .bin.
export function getAssetFileName(assetName: string): string {
  return /\.(html|ttf)$/.test(assetName)
    ? assetName
    : `${assetName.replaceAll(".", "_")}.bin`;
}

export function getAssetPath(assetName: string): string {
  return path.join(ASSET_DIRECTORY, getAssetFileName(assetName));
}
