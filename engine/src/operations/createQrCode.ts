import {
  createQrMatrix,
  getQrPath,
  QR_BACKGROUND_COLOR,
  type QrMatrix,
} from "@sheaf/common/qr/qrCode";
import type { QrOptions } from "@sheaf/common/tools/utilities/utilityTools";
import { encodePng } from "../images/encodePng";
import type { Raster } from "../messaging/Raster";
import type { OperationContext } from "../worker/OperationContext";

// Scanners cannot resolve smaller modules, so a dense code exceeds sizePixels instead.
const MIN_MODULE_PIXELS = 3;

function createSvg(matrix: QrMatrix, { sizePixels, color }: QrOptions): string {
  const { length } = matrix;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="0 0 ${length} ${length}" shape-rendering="crispEdges">
<rect width="${length}" height="${length}" fill="${QR_BACKGROUND_COLOR}"/>
<path fill="${color}" d="${getQrPath(matrix)}"/>
</svg>
`;
}

function toRgba(color: string): number {
  return parseInt(`${color.slice(1)}ff`, 16);
}

/** Every module has the same whole number of pixels; the remainder widens the quiet zone. */
function createRaster(
  matrix: QrMatrix,
  { sizePixels, color }: QrOptions,
): Raster {
  const size = Math.max(sizePixels, matrix.length * MIN_MODULE_PIXELS);
  const modulePixels = Math.floor(size / matrix.length);
  const margin = Math.floor((size % matrix.length) / 2);
  const toModuleIndex = (pixel: number): number =>
    Math.floor((pixel - margin) / modulePixels);
  const [dark, light] = [toRgba(color), toRgba(QR_BACKGROUND_COLOR)];
  const pixels = new DataView(new ArrayBuffer(size * size * 4));
  for (let y = 0; y < size; y++) {
    const row = matrix[toModuleIndex(y)];
    for (let x = 0; x < size; x++)
      pixels.setUint32(
        (y * size + x) * 4,
        row?.[toModuleIndex(x)] ? dark : light,
      );
  }
  return { width: size, height: size, buffer: pixels.buffer };
}

export async function createQrCode(
  _inputs: unknown,
  options: QrOptions,
  context: OperationContext,
): Promise<void> {
  const matrix = createQrMatrix(options.text);
  const bytes =
    options.format === "svg"
      ? new TextEncoder().encode(createSvg(matrix, options))
      : await encodePng(createRaster(matrix, options));
  await context.writeOutput(bytes, { extension: options.format });
}
