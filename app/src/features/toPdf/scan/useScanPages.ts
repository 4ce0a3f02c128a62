import type { InputFile } from "@sheaf/common/model/files";
import type { ScanPage } from "@sheaf/common/toPdf/ScanPage";
import { useCallback, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../app/ServicesContext";
import {
  expireSnackbar,
  showSnackbar,
} from "../../../common/snackbar/snackbarStore";
import type { InputSelection } from "../../intake/hooks/useInputList";
import { UNEDITED_PAGE, type ScannedPhoto } from "./ScanDraft";
import { useScanDraft } from "./useScanDraft";

export interface ScanPages {
  currentIndex: number;
  setCurrentIndex(index: number): void;
  getPage(file: InputFile): ScanPage;
  updatePage(file: InputFile, changes: Partial<ScanPage>): void;
  /** Offers Undo. */
  deletePage(file: InputFile): void;
  /** Call it once the pages are saved or discarded. */
  dropDraft(): void;
}

/** Keeps each photo's corners and rotation by file, so that they follow it when pages are reordered. */
export function useScanPages({ inputs, list }: InputSelection): ScanPages {
  const { t } = useTranslation();
  const { intake } = useServices();
  const [pagesByFileId, setPagesByFileId] = useState<Record<string, ScanPage>>(
    {},
  );
  const [currentIndex, setCurrentIndex] = useState(0);

  const photos = useMemo(
    () =>
      inputs.map((file) => ({
        file,
        page: pagesByFileId[file.id] ?? UNEDITED_PAGE,
      })),
    [inputs, pagesByFileId],
  );
  const restorePhotos = useCallback(
    (restored: ScannedPhoto[]) => {
      setPagesByFileId(
        Object.fromEntries(restored.map(({ file, page }) => [file.id, page])),
      );
      return list.addSources(restored.map(({ file }) => file));
    },
    [list],
  );
  const dropDraft = useScanDraft(photos, restorePhotos);

  // Each new photo is shown at once, so that the user can check it.
  useEffect(
    () =>
      list.store.subscribe((state, previous) => {
        if (state.inputs.length > previous.inputs.length)
          setCurrentIndex(previous.inputs.length);
      }),
    [list],
  );
  // Undo must not outlive the list that it would restore a page to.
  useEffect(() => expireSnackbar, []);

  async function restorePage(file: InputFile, index: number): Promise<void> {
    await list.addSources([file]);
    list.moveInput(file, index);
    setCurrentIndex(index);
  }

  function deletePage(file: InputFile): void {
    const releaseFile = (): void => void intake.releaseFile(file);
    intake.retainFile(file);
    list.removeInput(file);
    showSnackbar({
      text: t("toPdf.scan.pageDeleted"),
      action: {
        label: t("common.undo"),
        onPress: () =>
          void restorePage(file, inputs.indexOf(file)).finally(releaseFile),
      },
      onExpire: releaseFile,
    });
  }

  const getPage = ({ id }: InputFile): ScanPage =>
    pagesByFileId[id] ?? UNEDITED_PAGE;
  return {
    currentIndex: Math.min(currentIndex, inputs.length - 1),
    setCurrentIndex,
    getPage,
    updatePage: (file, changes) =>
      setPagesByFileId({
        ...pagesByFileId,
        [file.id]: { ...getPage(file), ...changes },
      }),
    deletePage,
    dropDraft,
  };
}
