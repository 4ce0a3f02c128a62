import type { Point, Size } from "@sheaf/common/geometry/types";
import { getSum } from "@sheaf/common/math/getSum";
import {
  LINE_HEIGHT_RATIO,
  BASELINE_RATIO,
  type FontFamily,
} from "@sheaf/common/text/textStyle";
import { parseCanvasFont } from "./fontSubstitution";
import type { Run } from "./parseRunningText";
import type { RunningPicture } from "./readRunningPictures";
import { measureText } from "./textItems";

/** Only these and Arial can be measured outside the layout library. */
const MEASURABLE_FAMILIES: Partial<Record<FontFamily, string>> = {
  serif: "Times New Roman",
  caladea: "Times New Roman",
  mono: "Courier New",
};
/** In font sizes. */
const UNDERLINE = { offset: 0.1, thickness: 0.06 };

interface MeasuredRun extends Run {
  width: number;
  ascent: number;
  descent: number;
  cssFont: string;
  picture?: RunningPicture;
}

interface MeasuredLine extends Size {
  runs: MeasuredRun[];
  ascent: number;
}

/** The left, centre or right part of a header or footer, in points. */
interface RunningSection extends Size {
  lines: MeasuredLine[];
}

function measureRun(run: Run, picture?: RunningPicture): MeasuredRun {
  const { text, fontName, fontSize, bold, italic } = run;
  const { fontFamily } = parseCanvasFont(`${fontSize}px ${fontName}`);
  const cssFont = `${italic ? "italic " : ""}${bold ? "bold " : ""}${fontSize}px "${MEASURABLE_FAMILIES[fontFamily] ?? "Arial"}"`;
  return {
    ...run,
    cssFont,
    picture,
    width: picture?.width ?? measureText(text, cssFont),
    ascent: picture?.height ?? BASELINE_RATIO * fontSize,
    descent: picture ? 0 : (LINE_HEIGHT_RATIO - BASELINE_RATIO) * fontSize,
  };
}

export function measureSection(
  runLines: Run[][],
  picture: RunningPicture | undefined,
): RunningSection {
  const lines = runLines.map((line) => {
    const runs = line.map((run) =>
      measureRun(run, run.isPicture ? picture : undefined),
    );
    const ascent = Math.max(0, ...runs.map((run) => run.ascent));
    const descent = Math.max(0, ...runs.map((run) => run.descent));
    const width = getSum(runs.map((run) => run.width));
    return { runs, ascent, width, height: ascent + descent };
  });
  return {
    lines,
    width: Math.max(0, ...lines.map(({ width }) => width)),
    height: getSum(lines.map(({ height }) => height)),
  };
}

function drawRun(
  context: CanvasRenderingContext2D,
  run: MeasuredRun,
  { x, y }: Point,
): void {
  const { picture, fontSize } = run;
  context.globalAlpha = picture?.opacity ?? 1;
  if (picture) {
    const { bitmap, crop, width, height } = picture;
    context.drawImage(
      bitmap,
      crop.x,
      crop.y,
      crop.w,
      crop.h,
      x,
      y - height,
      width,
      height,
    );
    return;
  }
  context.font = run.cssFont;
  context.fillStyle = run.color;
  context.fillText(run.text, x, y);
  if (run.underline)
    context.fillRect(
      x,
      y + UNDERLINE.offset * fontSize,
      run.width,
      UNDERLINE.thickness * fontSize,
    );
}

/** Draws downward from the origin. `anchorRatio` is the fraction of each line that lies left of it. */
export function drawSection(
  context: CanvasRenderingContext2D,
  { lines }: RunningSection,
  anchorRatio: number,
): void {
  let top = 0;
  for (const { runs, ascent, width, height } of lines) {
    let x = -width * anchorRatio;
    for (const run of runs) {
      drawRun(context, run, { x, y: top + ascent });
      x += run.width;
    }
    top += height;
  }
}
