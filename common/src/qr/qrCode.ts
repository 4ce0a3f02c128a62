import { encode } from "uqr";

export const QR_BACKGROUND_COLOR = "#ffffff";
const QUIET_ZONE_MODULES = 4;

/** Rows of modules, true where dark. It includes the quiet zone. */
export type QrMatrix = boolean[][];

export function createQrMatrix(text: string): QrMatrix {
  return encode(text, { ecc: "M", border: QUIET_ZONE_MODULES }).data;
}

/** Capacity depends on which characters `text` has, so only encoding it can tell. */
export function canEncodeQrText(text: string): boolean {
  try {
    createQrMatrix(text);
    return true;
  } catch {
    return false;
  }
}

/** Returns SVG path data in module units, with one rectangle per horizontal run. */
export function getQrPath(matrix: QrMatrix): string {
  return matrix
    .flatMap((row, y) =>
      [...row.map(Number).join("").matchAll(/1+/g)].map(
        ({ 0: run, index: x }) => `M${x} ${y}h${run.length}v1H${x}z`,
      ),
    )
    .join("");
}
