import { memoizeAsync } from "../memoization/memoizeAsync";
import {
  getModuleAssetName,
  getWorkerAssetName,
  PAGE_MODULE_GLOBAL,
} from "../messaging/bundleNames";
import { readHostFile, type Host } from "./hostTransfer";
import type { PageTask } from "./PageTask";

type PageModule = Record<string, (params: unknown, task: PageTask) => unknown>;

/** Loads the engine's assets from the app on first use. */
export class AssetLoader {
  constructor(private readonly host: Host) {}

  async loadBytes(assetName: string): Promise<ArrayBuffer> {
    return readHostFile(
      this.host,
      await this.host.call("openAsset", { assetName }),
    );
  }

  /** Compiles once, so that every worker shares the optimized code. */
  readonly loadWasmModule = memoizeAsync(async (assetName: string) =>
    WebAssembly.compile(await this.loadBytes(assetName)),
  );

  readonly loadWorkerUrl = memoizeAsync(async (workerName: string) => {
    const source = await this.loadBytes(getWorkerAssetName(workerName));
    return URL.createObjectURL(new Blob([source], { type: "text/javascript" }));
  });

  async evaluateScript(assetName: string): Promise<void> {
    const source = await this.loadBytes(assetName);
    const script = document.createElement("script");
    script.text = new TextDecoder().decode(source);
    document.head.append(script);
    script.remove();
  }

  readonly loadPageModule = memoizeAsync(async (moduleName: string) => {
    await this.evaluateScript(getModuleAssetName(moduleName));
    return Reflect.get(window, PAGE_MODULE_GLOBAL) as PageModule;
  });
}
