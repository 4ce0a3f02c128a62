import { findNearest } from "@sheaf/common/geometry/findNearest";
import { getDistanceToRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import type { InputFile } from "@sheaf/common/model/files";
import {
  getMatchKey,
  type RedactRegion,
} from "@sheaf/common/tools/privacy/redactTool";
import {
  useCallback,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { playHaptic } from "../../../common/haptics";
import type { PagePoint } from "../../../common/pageCanvas/canvasLayout";
import { getLivePlacement } from "../../../common/pageCanvas/CanvasMotion";
import type { PageOverlay } from "../../../common/pageCanvas/CanvasPage";
import { PageCanvas } from "../../../common/pageCanvas/PageCanvas";
import type { PageCanvasController } from "../../../common/pageCanvas/PageCanvasController";
import { PageCounter } from "../../../common/pageCanvas/PageCounter";
import { getOverlayRectStyle } from "../../../common/pageCanvas/placementStyles";
import { showSnackbar } from "../../../common/snackbar/snackbarStore";
import { useBoxDrawing } from "../hooks/useBoxDrawing";
import { DRAWING_BAR_HEIGHT, DrawingBar, type DrawingMode } from "./DrawingBar";
import { LiveMark, Mark } from "./Mark";
import type { Marks } from "./RunFooter";

/** In pixels. */
const TAP_SLOP = 12;

interface MarkCanvasProps extends Marks, DrawingMode {
  canvas: PageCanvasController;
  file: InputFile;
  setRegions: Dispatch<SetStateAction<RedactRegion[]>>;
}

/** The pages with every mark on them. A drag draws a box, and a tap takes a mark back. */
export function MarkCanvas({
  canvas,
  file,
  textMarks,
  wholePageIndexes,
  regions,
  setRegions,
  ...drawingMode
}: MarkCanvasProps): ReactElement {
  const { t } = useTranslation();
  const addRegion = useCallback(
    (region: RedactRegion) => {
      playHaptic("tick");
      setRegions((previous) => [...previous, region]);
    },
    [setRegions],
  );
  const { liveBox, touchHandler } = useBoxDrawing(canvas.motion, addRegion);

  function removeRegion(region: RedactRegion): void {
    setRegions(regions.filter((other) => other !== region));
    showSnackbar({
      text: t("privacy.redact.boxRemoved"),
      action: { label: t("common.undo"), onPress: () => addRegion(region) },
    });
  }

  function listMarks(
    pageIndex: number,
  ): { rect: Rect; isKept: boolean; onTap(): void }[] {
    const boxes = regions
      .filter(({ page }) => page === pageIndex + 1)
      .map((region) => ({
        rect: region.rect,
        isKept: false,
        onTap: () => removeRegion(region),
      }));
    const words = textMarks.matches
      .filter((match) => match.pageIndex === pageIndex)
      .flatMap((match) =>
        match.rects.map((rect) => ({
          rect,
          isKept: textMarks.keptMatchKeys.has(getMatchKey(match)),
          onTap: () => textMarks.toggleMatch(match),
        })),
      );
    // Where a box covers a match, the box is on top and takes the tap.
    return [...words, ...boxes];
  }

  function handleTap(tap: PagePoint): void {
    const { scale } = getLivePlacement(canvas.motion, tap.pageIndex);
    const nearestMark = findNearest(
      listMarks(tap.pageIndex),
      ({ rect }) => getDistanceToRect(tap, rect),
      TAP_SLOP / scale,
    );
    nearestMark?.onTap();
  }

  function renderPageOverlay({ pageIndex, scale }: PageOverlay): ReactElement {
    if (wholePageIndexes.includes(pageIndex))
      return <Mark style={StyleSheet.absoluteFill} />;
    return (
      <>
        {listMarks(pageIndex).map(({ rect, isKept }, index) => (
          <Mark
            key={index}
            isKept={isKept}
            style={getOverlayRectStyle(rect, scale)}
          />
        ))}
      </>
    );
  }

  return (
    <PageCanvas
      canvas={canvas}
      file={file}
      insets={{ bottom: DRAWING_BAR_HEIGHT }}
      touchHandler={drawingMode.isDrawing ? touchHandler : undefined}
      renderPageOverlay={renderPageOverlay}
      onTap={handleTap}
    >
      <LiveMark motion={canvas.motion} liveBox={liveBox} />
      {canvas.pageSizes.length > 1 && <PageCounter canvas={canvas} />}
      <DrawingBar {...drawingMode} />
    </PageCanvas>
  );
}
