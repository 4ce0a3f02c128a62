/** The global that the bundle of a page module assigns its exports to. */
export const PAGE_MODULE_GLOBAL = "pageModule";

export function getWorkerAssetName(workerName: string): string {
  return `${workerName}.worker.js`;
}

export function getModuleAssetName(moduleName: string): string {
  return `${moduleName}.module.js`;
}
