import { MEGABYTE } from "@sheaf/common/limits";

/** Each worker of a pool holds a copy of the file, or of a part of it. */
export const MAX_POOLED_FILE_BYTES = 32 * MEGABYTE;

// Each worker has its own WASM heap, so memory limits the pool before cores do.
const MAX_POOL_SIZE = 4;

/** Returns the number of workers that one task may run in parallel. */
export function getPoolSize(): number {
  return Math.min(navigator.hardwareConcurrency, MAX_POOL_SIZE);
}
