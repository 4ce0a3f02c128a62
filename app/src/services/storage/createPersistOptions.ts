import AsyncStorage from "@react-native-async-storage/async-storage";
import type * as z from "zod";
import { createJSONStorage, type PersistOptions } from "zustand/middleware";

/** Persists a zustand store under `key`. Give each field of `schema` a `catch`, so that one bad value resets only itself. */
export function createPersistOptions<State>(
  key: string,
  formatVersion: number,
  schema: z.ZodType<State>,
  onWriteError?: () => void,
): PersistOptions<State> {
  return {
    name: key,
    version: formatVersion,
    storage: createJSONStorage(() => ({
      ...AsyncStorage,
      setItem: (name, value) =>
        AsyncStorage.setItem(name, value).catch(() => onWriteError?.()),
    })),
    merge: (stored, current) => schema.safeParse(stored).data ?? current,
    skipHydration: true,
  };
}
