import type { Matrix } from "@sheaf/common/geometry/matrix";
import type { Size } from "@sheaf/common/geometry/types";
import { getRows, listStrips } from "../../images/rasters";
import type { Raster } from "../../messaging/Raster";
import { withCanvas } from "../canvasImages";

const STRIP_HEIGHT = 256;

interface TextMark extends Size {
  /** Glyph outlines as SVG path data. */
  path: string;
  color: string;
  outline: { color: string; width: number } | null;
}

export interface Mark {
  content: TextMark | Raster;
  /** One per copy, from the content's own units to the picture's pixels. */
  matrices: Matrix[];
}

interface PaintParams {
  raster: Raster;
  marks: Mark[];
  opacity: number;
}

type Painter = (context: CanvasRenderingContext2D) => void;

async function createPainter(content: Mark["content"]): Promise<Painter> {
  if ("buffer" in content) {
    const bitmap = await createImageBitmap(
      new ImageData(new Uint8ClampedArray(content.buffer), content.width),
    );
    return (context) => {
      context.imageSmoothingQuality = "high";
      context.drawImage(bitmap, 0, 0);
    };
  }
  const { color, outline } = content;
  const path = new Path2D(content.path);
  return (context) => {
    if (outline) {
      context.strokeStyle = outline.color;
      context.lineWidth = outline.width;
      context.lineJoin = "round";
      context.stroke(path);
    }
    context.fillStyle = color;
    context.fill(path);
  };
}

/** Paints in strips, so `raster` may exceed the largest canvas. The marks fade as one layer. */
export async function paintMarks({
  raster,
  marks,
  opacity,
}: PaintParams): Promise<Raster> {
  const painters = await Promise.all(
    marks.map(async ({ content, matrices }) => ({
      paintContent: await createPainter(content),
      matrices,
    })),
  );
  const { width, height } = raster;

  function paintLayer(layer: CanvasRenderingContext2D, top: number): void {
    layer.resetTransform();
    layer.clearRect(0, 0, width, STRIP_HEIGHT);
    for (const { paintContent, matrices } of painters) {
      for (const [a, b, c, d, e, f] of matrices) {
        layer.setTransform(a, b, c, d, e, f - top);
        paintContent(layer);
      }
    }
  }

  const stripSize = { width, height: STRIP_HEIGHT };
  return withCanvas(stripSize, (layer) =>
    withCanvas(stripSize, (context) => {
      context.globalAlpha = opacity;
      for (const strip of listStrips(height, STRIP_HEIGHT)) {
        const rows = getRows(raster, strip);
        paintLayer(layer, strip.top);
        context.putImageData(new ImageData(rows, width), 0, 0);
        context.drawImage(layer.canvas, 0, 0);
        rows.set(
          context.getImageData(0, 0, width, strip.bottom - strip.top).data,
        );
      }
      return raster;
    }),
  );
}
