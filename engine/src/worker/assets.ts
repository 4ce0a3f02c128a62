import { getPage } from "./pageChannel";

type InstantiateWasmHook = (
  imports: WebAssembly.Imports,
  receiveInstance: (
    instance: WebAssembly.Instance,
    module: WebAssembly.Module,
  ) => void,
) => void;

/** Reads an asset of build/staticAssets.ts. The caller caches what it builds from it. */
export async function loadAsset(
  assetName: string,
): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await getPage().call("loadAsset", { assetName }));
}

export function loadWasmModule(assetName: string): Promise<WebAssembly.Module> {
  return getPage().call("loadWasmModule", { assetName });
}

/** Returns Emscripten's `instantiateWasm` option for a module that the page compiled. */
export async function loadInstantiateWasmHook(
  assetName: string,
): Promise<InstantiateWasmHook> {
  const module = await loadWasmModule(assetName);
  return (imports, receiveInstance) =>
    receiveInstance(new WebAssembly.Instance(module, imports), module);
}
