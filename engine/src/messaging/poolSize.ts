import { MEGABYTE } from "@sheaf/common/limits";
import { clamp } from "@sheaf/common/math/clamp";

/** Each worker of a pool holds a copy of the file, or of a part of it. */
export const MAX_POOLED_FILE_BYTES = 32 * MEGABYTE;

// Each worker has its own WASM heap, so memory limits the pool before cores do.
const MAX_POOL_SIZE = 4;
const FILE_BYTES_PER_OMITTED_WORKER = 50 * MEGABYTE;

/** Returns the number of workers that one task may run in parallel. */
export function getPoolSize(): number {
  return Math.min(navigator.hardwareConcurrency, MAX_POOL_SIZE);
}

/** Returns how many pages may be decoded at full resolution at once. Each takes over 100 MB beside the file. */
export function getConcurrentPageCount(fileBytes: number): number {
  const omittedCount = Math.floor(fileBytes / FILE_BYTES_PER_OMITTED_WORKER);
  return clamp(MAX_POOL_SIZE - omittedCount, 1, getPoolSize());
}
