import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSharedValue } from "react-native-reanimated";
import { useStore } from "zustand";
import { Button } from "../../../common/components/Button";
import { copyText } from "../../../common/copyText";
import { CanvasMenu } from "../../../common/pageCanvas/CanvasMenu";
import {
  getSelectedRects,
  getSelectedText,
  selectAllWords,
} from "../services/TextSelection";
import type { ViewerProps } from "../services/Viewer";
import { SelectionHandle } from "./SelectionHandle";

export function SelectionControls({
  viewer,
}: ViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const { canvas, selectionStore } = viewer;
  const { selection } = useStore(selectionStore);
  const isDragging = useSharedValue(false);
  if (!selection) return null;

  const copySelection = (): void => {
    copyText(getSelectedText(selection));
    selectionStore.setState({ selection: null });
  };
  const handleProps = { viewer, selection, isDragging };

  return (
    <>
      <SelectionHandle end="first" {...handleProps} />
      <SelectionHandle end="last" {...handleProps} />
      <CanvasMenu
        motion={canvas.motion}
        activeGesture={isDragging}
        pageIndex={selection.pageIndex}
        rects={getSelectedRects(selection)}
      >
        <Button
          isCompact
          variant="text"
          label={t("common.copy")}
          onPress={copySelection}
        />
        <Button
          isCompact
          variant="text"
          label={t("viewer.selectPage")}
          onPress={() =>
            selectionStore.setState({ selection: selectAllWords(selection) })
          }
        />
      </CanvasMenu>
    </>
  );
}
