import type { FileRef } from "@sheaf/common/model/files";
import * as z from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { createPersistOptions } from "../../../services/storage/createPersistOptions";

const FORMAT_VERSION = 1;
const MAX_POSITION_COUNT = 200;

const positionSchema = z.object({
  fileKey: z.string(),
  pageIndex: z.int().min(0),
});

const readingPositionsSchema = z.object({
  /** Most recent first. */
  positions: z.array(positionSchema.nullable().catch(null)).catch([]),
});

export const useReadingPositionsStore = create(
  persist(
    () => readingPositionsSchema.parse({}),
    createPersistOptions(
      "readingPositions",
      FORMAT_VERSION,
      readingPositionsSchema,
    ),
  ),
);

/** A picked file has a new URI each time. This key survives that and a rename, and stores no name. */
function getFileKey({ sizeBytes, pageCount }: FileRef): string {
  return `${sizeBytes}/${pageCount}`;
}

export function getLastPageIndex(file: FileRef): number {
  const { positions } = useReadingPositionsStore.getState();
  return (
    positions.find((position) => position?.fileKey === getFileKey(file))
      ?.pageIndex ?? 0
  );
}

export function saveLastPageIndex(file: FileRef, pageIndex: number): void {
  if (pageIndex === getLastPageIndex(file)) return;
  const fileKey = getFileKey(file);
  useReadingPositionsStore.setState(({ positions }) => ({
    positions: [
      { fileKey, pageIndex },
      ...positions.filter((position) => position?.fileKey !== fileKey),
    ].slice(0, MAX_POSITION_COUNT),
  }));
}
