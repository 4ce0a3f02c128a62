import type { InputFile } from "@sheaf/common/model/files";
import { recognizeScansQuery } from "@sheaf/common/tools/privacy/redactTool";
import { useEffect, useRef, useState } from "react";
import { useServices } from "../../../app/ServicesContext";
import { showErrorSnackbar } from "../../../common/snackbar/showErrorSnackbar";

/** Enough to keep every OCR worker busy. */
const PAGES_PER_QUERY = 4;

export interface ScanRecognition {
  recognizedPageIndexes: number[];
  /** The number of pages read so far; null unless OCR is running. */
  completedCount: number | null;
  startRecognition(pageIndexes: number[]): void;
  cancelRecognition(): void;
}

export function useScanRecognition(file: InputFile): ScanRecognition {
  const { engine } = useServices();
  const [recognizedPageIndexes, setRecognizedPageIndexes] = useState<number[]>(
    [],
  );
  const [completedCount, setCompletedCount] = useState<number | null>(null);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function recognizePages(
    pageIndexes: number[],
    signal: AbortSignal,
  ): Promise<void> {
    for (let start = 0; start < pageIndexes.length; start += PAGES_PER_QUERY) {
      if (signal.aborted) return;
      setCompletedCount(start);
      const params = {
        pageIndexes: pageIndexes.slice(start, start + PAGES_PER_QUERY),
      };
      await engine.runQuery(recognizeScansQuery, file, params, { signal });
    }
    setRecognizedPageIndexes(pageIndexes);
    setCompletedCount(null);
  }

  function cancelRecognition(): void {
    controller.current?.abort();
    setCompletedCount(null);
  }

  function startRecognition(pageIndexes: number[]): void {
    controller.current = new AbortController();
    const { signal } = controller.current;
    recognizePages(pageIndexes, signal).catch((error: unknown) => {
      if (signal.aborted) return;
      setCompletedCount(null);
      showErrorSnackbar(error);
    });
  }

  return {
    recognizedPageIndexes,
    completedCount,
    startRecognition,
    cancelRecognition,
  };
}
