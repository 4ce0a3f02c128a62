import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { LICENSES_ASSET } from "@sheaf/common/model/LicenseNotice";
import {
  getModuleAssetName,
  getWorkerAssetName,
  PAGE_MODULE_GLOBAL,
} from "../src/messaging/bundleNames";
import {
  ASSET_DIRECTORY,
  getAssetFileName,
  ROOT_DIRECTORY,
} from "./assetPaths";
import { bundleScript, bundleScripts } from "./bundleScript";
import { collectLicenses } from "./collectLicenses";
import { createEnginePage } from "./createEnginePage";
import { getSourceFingerprint } from "./getSourceFingerprint";
import { STATIC_ASSETS } from "./staticAssets";

interface Asset {
  name: string;
  content: Buffer;
}

const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, "engine/src");
const FINGERPRINT_FILE = "sourceFingerprint.txt";

async function buildPage(): Promise<Asset> {
  const script = await bundleScript(
    path.join(SOURCE_DIRECTORY, "webview/main.ts"),
  );
  return {
    name: "engine.html",
    content: Buffer.from(createEnginePage(script)),
  };
}

/** Bundles each file of `directory` as a separate entry point. */
async function buildEntries(
  directory: string,
  getAssetName: (entryName: string) => string,
  globalName?: string,
): Promise<Asset[]> {
  const bundles = await bundleScripts(
    path.join(SOURCE_DIRECTORY, directory, "*.ts"),
    globalName,
  );
  return bundles.map((bundle) => ({
    name: getAssetName(path.parse(bundle.path).name),
    content: Buffer.from(bundle.contents),
  }));
}

function readStaticAssets(): Asset[] {
  return Object.entries(STATIC_ASSETS).map(([name, modulePath]) => ({
    name,
    content: readFileSync(
      path.join(ROOT_DIRECTORY, "node_modules", modulePath),
    ),
  }));
}

function createLicenseList(): Asset {
  return {
    name: LICENSES_ASSET,
    content: Buffer.from(JSON.stringify(collectLicenses(ROOT_DIRECTORY))),
  };
}

function createManifest(assets: Asset[]): Buffer {
  const entries = assets.map(
    ({ name }) => `  "${name}": require("./${getAssetFileName(name)}"),\n`,
  );
  return Buffer.from(
    `export const ENGINE_ASSETS: Record<string, number> = {\n${entries.join("")}};\n`,
  );
}

function hasContent(fileName: string, content: Buffer): boolean {
  const filePath = path.join(ASSET_DIRECTORY, fileName);
  return existsSync(filePath) && readFileSync(filePath).equals(content);
}

// Rewriting an unchanged file would make a running Metro reload the app.
function writeIfChanged(fileName: string, content: Buffer): void {
  if (!hasContent(fileName, content))
    writeFileSync(path.join(ASSET_DIRECTORY, fileName), content);
}

async function buildAssets(): Promise<void> {
  const bundles = await Promise.all([
    buildPage(),
    buildEntries("workers", getWorkerAssetName),
    buildEntries("webview/modules", getModuleAssetName, PAGE_MODULE_GLOBAL),
  ]);
  const assets = [
    ...bundles.flat(),
    ...readStaticAssets(),
    createLicenseList(),
  ];
  mkdirSync(ASSET_DIRECTORY, { recursive: true });
  for (const { name, content } of assets)
    writeIfChanged(getAssetFileName(name), content);
  writeIfChanged("engineAssets.ts", createManifest(assets));
}

const fingerprint = Buffer.from(getSourceFingerprint());
if (!hasContent(FINGERPRINT_FILE, fingerprint)) {
  await buildAssets();
  writeIfChanged(FINGERPRINT_FILE, fingerprint);
}
