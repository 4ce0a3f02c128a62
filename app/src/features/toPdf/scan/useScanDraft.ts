import { t } from "i18next";
import { useEffect, useState } from "react";
import { useServices } from "../../../app/ServicesContext";
import { showErrorSnackbar } from "../../../common/snackbar/showErrorSnackbar";
import { showSnackbar } from "../../../common/snackbar/snackbarStore";
import { ScanDraft, type ScannedPhoto } from "./ScanDraft";

/**
 * Restores an unsaved scan, then stores each change of `photos`. `onRestore`
 * must be stable. Returns a function that drops the draft.
 */
export function useScanDraft(
  photos: readonly ScannedPhoto[],
  onRestore: (photos: ScannedPhoto[]) => Promise<void>,
): () => void {
  const { files, engine } = useServices();
  const [draft] = useState(() => new ScanDraft(files));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    async function restoreDraft(): Promise<ScannedPhoto[]> {
      const storedPhotos = await draft.readPhotos();
      if (storedPhotos.length > 0) {
        await onRestore(storedPhotos);
        showSnackbar({ text: t("toPdf.scan.restored") });
      }
      setIsRestored(true);
      return storedPhotos;
    }
    async function closeDraft(storedPhotos: ScannedPhoto[]): Promise<void> {
      await Promise.all(storedPhotos.map(({ file }) => engine.closeFile(file)));
      await draft.deleteUnusedPhotos();
    }
    const restoration = restoreDraft();
    return () => void restoration.then(closeDraft).catch(showErrorSnackbar);
  }, [draft, engine, onRestore]);

  useEffect(() => {
    if (isRestored) draft.storePhotos(photos).catch(showErrorSnackbar);
  }, [draft, isRestored, photos]);

  return () => void draft.storePhotos([]).catch(showErrorSnackbar);
}
