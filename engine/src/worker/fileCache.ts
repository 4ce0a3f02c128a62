import { MAX_INPUT_BYTES } from "@sheaf/common/limits";
import { getTotalBytes, type InputInfo } from "@sheaf/common/model/files";
import type { TaskContext } from "./TaskContext";

const MAX_CACHED_FILE_COUNT = 8;
const MAX_CACHED_BYTES = 1.25 * MAX_INPUT_BYTES;

type FileLoader<Value> = (
  file: InputInfo,
  context: TaskContext,
) => Promise<Value>;

interface CacheEntry {
  sizeBytes: number;
  values: Map<FileLoader<unknown>, Promise<unknown>>;
  disposers: (() => void)[];
}

/** By file id, least recently used first. */
const entries = new Map<string, CacheEntry>();

function touchEntry(file: InputInfo): CacheEntry {
  const entry: CacheEntry = entries.get(file.id) ?? {
    sizeBytes: file.sizeBytes,
    values: new Map(),
    disposers: [],
  };
  entries.delete(file.id);
  entries.set(file.id, entry);
  return entry;
}

/** Caches the result of `load` per file, until the file is closed or evicted. */
export function cachePerFile<Value>(
  load: FileLoader<Value>,
  dispose?: (value: Value) => void,
): FileLoader<Value> {
  const getValue: FileLoader<Value> = (file, context) => {
    const { values, disposers } = touchEntry(file);
    if (!values.has(getValue)) {
      const promise = load(file, context);
      values.set(getValue, promise);
      promise.then(
        (value) => disposers.unshift(() => dispose?.(value)),
        () => values.delete(getValue),
      );
    }
    return values.get(getValue) as Promise<Value>;
  };
  return getValue;
}

export const getFileBytes = cachePerFile((file, context) =>
  context.readFile(file),
);

export async function findCachedFileBytes(
  fileId: string,
): Promise<Uint8Array<ArrayBuffer> | undefined> {
  const bytes = entries.get(fileId)?.values.get(getFileBytes);
  return (await bytes?.catch(() => undefined)) as
    Uint8Array<ArrayBuffer> | undefined;
}

/** Call only while no running function uses the file's values. */
export function evictFile(fileId: string): void {
  for (const dispose of entries.get(fileId)?.disposers ?? []) dispose();
  entries.delete(fileId);
}

export function evictExcessFiles(): void {
  for (const fileId of entries.keys()) {
    const isWithinLimits =
      entries.size <= MAX_CACHED_FILE_COUNT &&
      getTotalBytes([...entries.values()]) <= MAX_CACHED_BYTES;
    if (isWithinLimits) return;
    evictFile(fileId);
  }
}
