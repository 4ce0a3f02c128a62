import type { Rect, Size } from "@sheaf/common/geometry/types";
import { MAX_CANVAS_PIXELS } from "@sheaf/common/limits";
import { hasTransparency } from "../../images/hasTransparency";
import type { Raster } from "../../messaging/Raster";

/** Pages are drawn at 192 dpi, so this keeps pictures at up to 288 dpi. */
const OVERSAMPLING = 1.5;

interface StoredImage {
  imageId: number;
  isOpaque: boolean;
}

/** Holds the pixels of a document's pictures until the worker takes them. */
export class ImageStore {
  private readonly rasters = new Map<number, Raster>();
  private readonly cropsBySource = new WeakMap<
    object,
    Map<string, StoredImage>
  >();
  private nextImageId = 0;

  addPixels({ width, height, data }: ImageData): StoredImage {
    const raster = { width, height, buffer: data.buffer };
    this.rasters.set(this.nextImageId, raster);
    return { imageId: this.nextImageId++, isOpaque: !hasTransparency(raster) };
  }

  /** Copies only `crop`, so that what the author cropped away is not in the PDF. */
  addCrop(source: CanvasImageSource, crop: Rect, drawnSize: Size): StoredImage {
    const fullWidth = Math.min(crop.w, drawnSize.width * OVERSAMPLING);
    const fullHeight = Math.min(crop.h, drawnSize.height * OVERSAMPLING);
    const scale = Math.min(
      1,
      Math.sqrt(MAX_CANVAS_PIXELS / (fullWidth * fullHeight)),
    );
    const width = Math.max(1, Math.floor(fullWidth * scale));
    const height = Math.max(1, Math.floor(fullHeight * scale));

    const crops =
      this.cropsBySource.get(source) ?? new Map<string, StoredImage>();
    // A canvas can be redrawn between two uses.
    if (!("getContext" in source)) this.cropsBySource.set(source, crops);
    const key = JSON.stringify([crop, width, height]);
    const image =
      crops.get(key) ??
      this.addPixels(readCrop(source, crop, { width, height }));
    crops.set(key, image);
    return image;
  }

  takeRaster(imageId: number): Raster {
    const raster = this.rasters.get(imageId);
    if (!raster) throw new Error(`imageId ${imageId} is not stored`);
    this.rasters.delete(imageId);
    return raster;
  }
}

function readCrop(
  source: CanvasImageSource,
  { x, y, w, h }: Rect,
  { width, height }: Size,
): ImageData {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d", { willReadFrequently: true })!;
  context.imageSmoothingQuality = "high";
  context.drawImage(source, x, y, w, h, 0, 0, width, height);
  const pixels = context.getImageData(0, 0, width, height);
  canvas.width = canvas.height = 0;
  return pixels;
}
