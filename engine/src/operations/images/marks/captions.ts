import { getRotationMatrix } from "@sheaf/common/geometry/createMatrix";
import { multiplyMatrices } from "@sheaf/common/geometry/matrix";
import type { Size } from "@sheaf/common/geometry/types";
import {
  getMaxCaptionWidth,
  CAPTION_OUTLINE_RATIO,
  getSizeInPoints,
  type Caption,
} from "@sheaf/common/images/captions";
import type { Raster } from "../../../messaging/Raster";
import { layoutFittedText } from "../../../text/layoutFittedText";
import {
  assertNoMissingCharacters,
  type TextLayout,
} from "../../../text/layoutText";
import type { Mark } from "../../../webview/modules/markPainter";
import type { TaskContext } from "../../../worker/TaskContext";
import { callMarkPainter, createTextContent } from "./markContent";

export function layoutCaption(
  caption: Caption,
  pictureSize: Size,
): Promise<TextLayout> {
  return layoutFittedText(
    caption.text.trim(),
    caption,
    getMaxCaptionWidth(pictureSize),
  );
}

async function createCaptionMark(
  caption: Caption,
  pictureSize: Size,
): Promise<Mark> {
  const layout = await layoutCaption(caption, pictureSize);
  assertNoMissingCharacters(layout);
  const scale = pictureSize.width / getSizeInPoints(pictureSize).width;
  const x = caption.center.x * pictureSize.width;
  const y = caption.center.y * pictureSize.height;
  const matrix = multiplyMatrices(
    [
      scale,
      0,
      0,
      scale,
      x - (layout.width * scale) / 2,
      y - (layout.height * scale) / 2,
    ],
    getRotationMatrix(caption.rotation, { x, y }),
  );
  return {
    content: createTextContent(
      layout,
      caption.color,
      caption.hasOutline ? CAPTION_OUTLINE_RATIO : 0,
    ),
    matrices: [matrix],
  };
}

export async function paintCaptions(
  raster: Raster,
  captions: Caption[],
  context: TaskContext,
): Promise<Raster> {
  const marks = await Promise.all(
    captions.map((caption) => createCaptionMark(caption, raster)),
  );
  return callMarkPainter("paintMarks", { raster, marks, opacity: 1 }, context);
}
