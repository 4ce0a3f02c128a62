import { createCenteredRect } from "@sheaf/common/geometry/createRect";
import {
  multiplyMatrices,
  transformPoint,
  type Matrix,
} from "@sheaf/common/geometry/matrix";
import type { Rect, Size } from "@sheaf/common/geometry/types";
import type { InputInfo } from "@sheaf/common/model/files";
import type { ImageWatermarkOptions } from "@sheaf/common/tools/images/markTools";
import { decodeImage } from "../../../images/decodeImage";
import { loadImage } from "../../../images/loadImage";
import type { Raster } from "../../../messaging/Raster";
import type { Mark } from "../../../webview/modules/markPainter";
import { cachePerFile } from "../../../worker/fileCache";
import type { TaskContext } from "../../../worker/TaskContext";
import { getWatermarkFile } from "../../layout/stamps/getWatermarkFile";
import { layoutWatermarkText } from "../../layout/stamps/layoutWatermarkText";
import { placeWatermark } from "../../layout/stamps/placeWatermark";
import { callMarkPainter, createTextContent } from "./markContent";

/** A hairline keeps white text visible on a white sky. */
const OUTLINE_RATIO = 0.03;
const MAX_LOGO_SIDE_PIXELS = 2048;

interface WatermarkRequest {
  options: ImageWatermarkOptions;
  attachments: readonly InputInfo[];
  context: TaskContext;
}

const getLogo = cachePerFile(async (file, context) =>
  decodeImage(
    await loadImage(file, context),
    { maxSidePixels: MAX_LOGO_SIDE_PIXELS },
    context,
  ),
);

async function createContent({
  options,
  attachments,
  context,
}: WatermarkRequest): Promise<Mark["content"]> {
  if (options.kind === "text")
    return createTextContent(
      await layoutWatermarkText(options),
      options.color,
      OUTLINE_RATIO,
    );
  return getLogo(getWatermarkFile(attachments, options.imageName), context);
}

function placeCopies(
  markSize: Size,
  pictureSize: Size,
  options: ImageWatermarkOptions,
): Matrix[] {
  const { center, arrangement } = options;
  if (!center || arrangement === "tiled")
    return placeWatermark(markSize, pictureSize, options);
  const translation: Matrix = [
    1,
    0,
    0,
    1,
    (center.x - 0.5) * pictureSize.width,
    (center.y - 0.5) * pictureSize.height,
  ];
  return placeWatermark(markSize, pictureSize, {
    ...options,
    position: "center",
  }).map((matrix) => multiplyMatrices(matrix, translation));
}

/** Returns the box of the first copy before its rotation, in the units of `pictureSize`. */
export async function measureWatermark(
  pictureSize: Size,
  request: WatermarkRequest,
): Promise<Rect> {
  const { width, height } = await createContent(request);
  const matrix = placeCopies(
    { width, height },
    pictureSize,
    request.options,
  )[0]!;
  const scale = Math.hypot(matrix[0], matrix[1]);
  const center = transformPoint({ x: width / 2, y: height / 2 }, matrix);
  return createCenteredRect(center, width * scale, height * scale);
}

export async function paintWatermark(
  raster: Raster,
  request: WatermarkRequest,
): Promise<Raster> {
  const { options, context } = request;
  const content = await createContent(request);
  const marks = [{ content, matrices: placeCopies(content, raster, options) }];
  return callMarkPainter(
    "paintMarks",
    { raster, marks, opacity: options.opacity },
    context,
  );
}
