import type { Caption } from "@sheaf/common/images/captions";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { showSnackbar } from "../../../common/snackbar/snackbarStore";
import type { ToolForm } from "../../tools/hooks/useToolForm";

/** How far below the current caption a new one appears, as a fraction of the picture. */
const NEW_CAPTION_OFFSET = 0.2;
const LOWEST_CENTER = 0.92;

export interface CaptionEditor {
  captions: Caption[];
  /** The caption that the controls edit. It stays when the selection is cleared. */
  current: Caption;
  selectedIndex: number | null;
  selectCaption(index: number | null): void;
  /** `index` defaults to that of `current`. */
  updateCaption(changes: Partial<Caption>, index?: number): void;
  addCaption(): void;
  /** There must be another caption. */
  deleteCaption(): void;
}

export function useCaptionEditor({
  values,
  setValues,
}: ToolForm): CaptionEditor {
  const { t } = useTranslation();
  const captions = values.captions as [Caption, ...Caption[]];
  const [currentIndex, setCurrentIndex] = useState(0);
  const [isSelected, setIsSelected] = useState(true);
  const current = captions[currentIndex] ?? captions[0];
  // Undo must keep the edits that follow the deletion.
  const latestCaptions = useRef(captions);
  useEffect(() => {
    latestCaptions.current = captions;
  }, [captions]);

  function selectCaption(index: number | null): void {
    setIsSelected(index !== null);
    if (index !== null) setCurrentIndex(index);
  }

  return {
    captions,
    current,
    selectedIndex: isSelected ? currentIndex : null,
    selectCaption,
    updateCaption: (changes, changedIndex = currentIndex) =>
      setValues({
        captions: captions.map((caption, index) =>
          index === changedIndex ? { ...caption, ...changes } : caption,
        ),
      }),
    addCaption() {
      const y = current.center.y + NEW_CAPTION_OFFSET;
      const center = { x: 0.5, y: y > LOWEST_CENTER ? NEW_CAPTION_OFFSET : y };
      setValues({
        captions: [
          ...captions,
          { ...current, text: t("images.text.initial"), center, rotation: 0 },
        ],
      });
      selectCaption(captions.length);
    },
    deleteCaption() {
      setValues({
        captions: captions.filter((caption) => caption !== current),
      });
      selectCaption(0);
      showSnackbar({
        text: t("images.text.deleted"),
        action: {
          label: t("common.undo"),
          onPress() {
            const restored = [...latestCaptions.current];
            restored.splice(currentIndex, 0, current);
            setValues({ captions: restored });
            selectCaption(currentIndex);
          },
        },
      });
    },
  };
}
