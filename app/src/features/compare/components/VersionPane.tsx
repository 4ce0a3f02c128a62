import {
  groupAreasByPage,
  type Change,
  type ChangeSide,
  type Version,
} from "@sheaf/common/compare/Comparison";
import {
  getBounds,
  getDistanceToRect,
  getUnionRect,
  inflateRect,
} from "@sheaf/common/geometry/rects";
import type { Rect, Size } from "@sheaf/common/geometry/types";
import { clamp } from "@sheaf/common/math/clamp";
import type { InputFile } from "@sheaf/common/model/files";
import { useCallback, useEffect, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStylesHook } from "../../../app/theme/theme";
import { AppText } from "../../../common/components/AppText";
import { FileNameCaption } from "../../../common/components/FileNameCaption";
import { StatusPill } from "../../../common/components/StatusPill";
import type { PagePoint } from "../../../common/pageCanvas/canvasLayout";
import type { PageOverlay } from "../../../common/pageCanvas/CanvasPage";
import { PageCanvas } from "../../../common/pageCanvas/PageCanvas";
import {
  useCurrentPageIndex,
  usePageCanvas,
} from "../../../common/pageCanvas/usePageCanvas";
import { ChangeHighlight } from "./ChangeHighlight";
import { VERSION_TONES, type ChangeSelection } from "./ChangeSelection";

// In points.
const REVEAL_CONTEXT = 40;
const TAP_TOLERANCE = 12;

interface VersionPaneProps extends ChangeSelection {
  version: Version;
  file: InputFile;
  pageSizes: readonly Size[];
  maxRevealZoom: number;
}

/** Returns the part of a change that is on its first page. */
function getSideRect({ anchor, areas }: ChangeSide): Rect {
  const pageAreas = areas.filter(
    ({ pageIndex }) => pageIndex === anchor.pageIndex,
  );
  return getBounds([anchor, ...pageAreas]);
}

/** Returns a line where the other file has text that this one lacks. */
function findCaret(
  { anchor, areas }: ChangeSide,
  pageIndex: number,
): Rect | null {
  const { x, y, w, h } = anchor.rect;
  if (areas.length > 0 || anchor.pageIndex !== pageIndex) return null;
  return h === 0 ? anchor.rect : { x: x + w, y, w: 0, h };
}

/** Both panes reveal the same horizontal span, so that their text lines up. */
function getRevealRect(change: Change, version: Version): Rect {
  const { x, w } = getUnionRect(
    [change.original, change.revised].map(getSideRect),
  );
  return { ...getSideRect(change[version]), x, w };
}

export function VersionPane({
  version,
  file,
  pageSizes,
  maxRevealZoom,
  changes,
  changeIndex,
  onSelectChange,
}: VersionPaneProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const canvas = usePageCanvas(pageSizes);
  const counts = {
    page: useCurrentPageIndex(canvas) + 1,
    pageCount: pageSizes.length,
  };
  const areasByPage = useMemo(
    () => groupAreasByPage(changes, version),
    [changes, version],
  );
  const change = changes[changeIndex];

  useEffect(() => {
    if (!change) return;
    const { pageIndex } = change[version].anchor;
    const rect = getRevealRect(change, version);
    const fittingZoom =
      canvas.getPageSize(pageIndex).width / (rect.w + 2 * REVEAL_CONTEXT);
    canvas.revealRect(
      pageIndex,
      inflateRect(rect, REVEAL_CONTEXT / 2),
      clamp(fittingZoom, 1, maxRevealZoom),
    );
  }, [canvas, change, maxRevealZoom, version]);

  const renderHighlights = useCallback(
    ({ pageIndex, scale }: PageOverlay) => {
      const caret = change && findCaret(change[version], pageIndex);
      const areas = [
        ...(areasByPage.get(pageIndex) ?? []),
        ...(caret ? [{ rect: caret, changeIndex }] : []),
      ];
      return areas.map((area, index) => (
        <ChangeHighlight
          key={index}
          version={version}
          rect={area.rect}
          scale={scale}
          isCurrent={area.changeIndex === changeIndex}
        />
      ));
    },
    [areasByPage, change, changeIndex, version],
  );

  function selectChangeAt(point: PagePoint): void {
    const area = areasByPage
      .get(point.pageIndex)
      ?.find(({ rect }) => getDistanceToRect(point, rect) <= TAP_TOLERANCE);
    if (area) onSelectChange(area.changeIndex);
  }

  return (
    <View style={styles.pane}>
      <View style={styles.caption}>
        <View>
          <StatusPill
            tone={VERSION_TONES[version]}
            label={t(`compare.${version}`)}
          />
        </View>
        <FileNameCaption name={file.name} />
        <AppText variant="label">{t("pageCanvas.counter", counts)}</AppText>
      </View>
      <PageCanvas
        canvas={canvas}
        file={file}
        renderPageOverlay={renderHighlights}
        onTap={selectChangeAt}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pane: { flex: 1 },
  caption: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
