import type { Size } from "@sheaf/common/geometry/types";
import type { Cell, ImageAnchor } from "@silurus/ooxml/xlsx";
import { strFromU8 } from "fflate";
import { EMUS_PER_PIXEL } from "./listDrawingRanges";
import { parseColumnLetters } from "./sheetRanges";
import type { SheetRenderer } from "./SheetRenderer";
import { decodePicture, readPart } from "./workbookParts";

const CELL_WITH_METADATA = /<c r="([A-Z]+)(\d+)"[^>]* vm="(\d+)"/g;

/** Returns null for a hidden cell. */
function fitPicture(
  renderer: SheetRenderer,
  { row, col }: Cell,
  picture: Size,
): Omit<ImageAnchor, "imagePath" | "mimeType"> | null {
  const { right, bottom } = renderer.findMergedRange(row, col);
  const width = renderer.measureColumns(col, right) * EMUS_PER_PIXEL;
  const height = renderer.measureRows(row, bottom) * EMUS_PER_PIXEL;
  const scale = Math.min(width / picture.width, height / picture.height);
  if (scale === 0) return null;
  const [w, h] = [picture.width * scale, picture.height * scale];
  const [x, y] = [(width - w) / 2, (height - h) / 2];
  return {
    fromCol: col - 1,
    fromColOff: x,
    toCol: col - 1,
    toColOff: x + w,
    fromRow: row - 1,
    fromRowOff: y,
    toRow: row - 1,
    toRowOff: y + h,
    nativeExtCx: w,
    nativeExtCy: h,
  };
}

/** Excel stores a picture in a cell as #VALUE! with metadata, which the library ignores. */
export async function insertCellPictures(
  renderer: SheetRenderer,
  archive: Uint8Array,
  sheetPath: string,
  picturePaths: readonly string[],
): Promise<void> {
  if (picturePaths.length === 0) return;
  const pathsByCell = new Map(
    Array.from(
      strFromU8(readPart(archive, sheetPath)).matchAll(CELL_WITH_METADATA),
      ([, letters = "", row, number]) => [
        `${row} ${parseColumnLetters(letters)}`,
        picturePaths[Number(number) - 1],
      ],
    ),
  );
  const { sheet } = renderer;
  for (const cell of sheet.rows.flatMap(({ cells }) => cells)) {
    const imagePath =
      cell.value.type === "error" && pathsByCell.get(`${cell.row} ${cell.col}`);
    const bitmap = imagePath && (await decodePicture(archive, imagePath));
    if (!bitmap) continue;
    const anchor = fitPicture(renderer, cell, bitmap);
    bitmap.close();
    cell.value = { type: "text", text: "" };
    const mimeType = `image/${imagePath.split(".").at(-1)}`;
    if (anchor) sheet.images.push({ ...anchor, imagePath, mimeType });
  }
}
