import type { ErrorCode } from "@sheaf/common/errors/errorCodes";
import { toToolError } from "@sheaf/common/errors/ToolError";
import type { Rect } from "@sheaf/common/geometry/types";
import type { ConversionReport } from "@sheaf/common/toPdf/ConversionReport";
import type { OoxmlError } from "@silurus/ooxml/docx";
import type { Raster } from "../../messaging/Raster";
import type {
  DrawnPage,
  TextItem,
} from "../../operations/toPdf/office/Drawing";
import { withCanvas } from "../canvasImages";
import type { PageTask } from "../PageTask";
import { ImageStore } from "./ImageStore";

const RASTERIZED_FONT_PIXELS = 64;
const MAX_RASTERIZED_TEXT_WIDTH = 16_384;
const RESOURCE_LIMIT_ERROR_NAME = /LimitError$/;

type PageGenerator = AsyncGenerator<DrawnPage, ConversionReport>;

interface Session {
  pages: PageGenerator;
  images: ImageStore;
}

const sessions = new WeakMap<PageTask, Session>();

/** The worker then pulls one page at a time, so only one page's items are in memory. */
export function startSession(
  task: PageTask,
  drawPages: (images: ImageStore) => PageGenerator,
): void {
  const images = new ImageStore();
  sessions.set(task, { images, pages: drawPages(images) });
}

function getSession(task: PageTask): Session {
  const session = sessions.get(task);
  if (!session) throw new Error(`task ${task.id} has no open Office file`);
  return session;
}

function classifyError(error: unknown): ErrorCode {
  const { name = "", code } = Object(error) as Partial<OoxmlError>;
  if (code === "encrypted") return "OFFICE_FILE_ENCRYPTED";
  return RESOURCE_LIMIT_ERROR_NAME.test(name)
    ? "OFFICE_FILE_TOO_LARGE"
    : "OFFICE_FILE_UNREADABLE";
}

export async function drawNextPage(
  _params: null,
  task: PageTask,
): Promise<IteratorResult<DrawnPage, ConversionReport>> {
  try {
    return await getSession(task).pages.next();
  } catch (error) {
    throw toToolError(error, classifyError(error));
  }
}

export function takeImage(imageId: number, task: PageTask): Raster {
  return getSession(task).images.takeRaster(imageId);
}

/** Draws text with the system's fonts. `box` is in the item's own space. */
export function rasterizeText({
  item,
  box,
}: {
  item: TextItem;
  box: Rect;
}): Promise<Raster> {
  const scale = Math.min(
    RASTERIZED_FONT_PIXELS / item.style.fontSize,
    MAX_RASTERIZED_TEXT_WIDTH / box.w,
  );
  const [width, height] = [Math.ceil(box.w * scale), Math.ceil(box.h * scale)];
  return withCanvas({ width, height }, (context) => {
    context.scale(width / box.w, height / box.h);
    Object.assign(context, {
      font: item.cssFont,
      direction: item.direction,
      textAlign: "left",
      letterSpacing: `${item.letterSpacing}px`,
      fillStyle: `rgb(${item.color?.map((channel) => channel * 255).join()})`,
    });
    context.fillText(item.text, -box.x, -box.y);
    return {
      width,
      height,
      buffer: context.getImageData(0, 0, width, height).data.buffer,
    };
  });
}
