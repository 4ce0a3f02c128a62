import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { FileIntake } from "@sheaf/app/features/intake/services/FileIntake";
import type { JobServices } from "@sheaf/app/features/jobs/services/runJob";
import { EngineClient } from "@sheaf/app/services/engine/EngineClient";
import type { EngineServices } from "@sheaf/app/services/engine/EngineServices";
import { getAssetPath } from "@sheaf/engine/build/assetPaths";
import { ChromiumPrintEngine } from "../system/ChromiumPrintEngine";
import { selectRemoteServices } from "../fakes/selectRemoteServices";
import { postWithFetch } from "./postWithFetch";
import type { EngineBrowser } from "./EngineBrowser";
import { hostEnginePage } from "./hostEnginePage";
import { createNodeFileStorage } from "./nodeFileStorage";
import { createNodePrinter, nodeImageManipulator } from "./nodeSystemServices";

/** The app's intake and Job code with no screens, on the engine in a desktop browser. */
export interface HeadlessApp extends JobServices {
  intake: FileIntake;
  close(): Promise<void>;
}

export async function startHeadlessApp(
  browser: EngineBrowser,
  overrides: Partial<EngineServices> = {},
): Promise<HeadlessApp> {
  const sandboxDirectory = await fs.mkdtemp(path.join(os.tmpdir(), "sheaf-"));
  const printEngine = new ChromiumPrintEngine();
  const services: EngineServices = {
    files: createNodeFileStorage(sandboxDirectory),
    canWebViewReadFiles: browser.canReadFiles,
    imageManipulator: nodeImageManipulator,
    printer: createNodePrinter(printEngine),
    loadEngineAsset: async (assetName) =>
      pathToFileURL(getAssetPath(assetName)).href,
    ...overrides,
  };
  const engine = new EngineClient(services);
  const closeSocket = await hostEnginePage(
    browser,
    engine.connection,
    sandboxDirectory,
  );
  const device = {
    files: services.files,
    checkConnection: async (): Promise<boolean> => true,
  };
  return {
    ...device,
    ...selectRemoteServices(
      process.env.EXPO_PUBLIC_SERVER_URL,
      device,
      postWithFetch,
    ),
    engine,
    intake: new FileIntake(services.files, engine),
    async close() {
      closeSocket();
      await Promise.all([browser.close(), printEngine.close()]);
      await fs.rm(sandboxDirectory, { recursive: true, force: true });
    },
  };
}
