import { getUnionRect } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { getSum } from "@sheaf/common/math/getSum";

const CELL_SIZE = 12;
/** Changed cells this close belong to one difference. */
const CLUSTER_DISTANCE = 2;
/** Fewer changed pixels than this are noise. */
const MIN_PIXEL_COUNT = 5;

/** Counts changed pixels in a coarse grid, and groups the cells that have any. */
export class CellGrid {
  private readonly countByCell = new Map<number, number>();
  private readonly stride: number;

  constructor(width: number) {
    this.stride = Math.ceil(width / CELL_SIZE) + CLUSTER_DISTANCE;
  }

  addPixel(x: number, y: number): void {
    const cell =
      Math.floor(y / CELL_SIZE) * this.stride + Math.floor(x / CELL_SIZE);
    this.countByCell.set(cell, (this.countByCell.get(cell) ?? 0) + 1);
  }

  listClusterRects(): Rect[] {
    const remainingCells = new Set(this.countByCell.keys());
    const rects: Rect[] = [];
    for (const seedCell of remainingCells) {
      const cells = this.takeCluster(seedCell, remainingCells);
      if (
        getSum(cells.map((cell) => this.countByCell.get(cell) ?? 0)) >=
        MIN_PIXEL_COUNT
      )
        rects.push(getUnionRect(cells.map((cell) => this.getCellRect(cell))));
    }
    return rects;
  }

  private takeCluster(seedCell: number, remainingCells: Set<number>): number[] {
    const cells = [seedCell];
    remainingCells.delete(seedCell);
    for (const cell of cells) {
      for (let dy = -CLUSTER_DISTANCE; dy <= CLUSTER_DISTANCE; dy++) {
        for (let dx = -CLUSTER_DISTANCE; dx <= CLUSTER_DISTANCE; dx++) {
          const neighbor = cell + dy * this.stride + dx;
          if (remainingCells.delete(neighbor)) cells.push(neighbor);
        }
      }
    }
    return cells;
  }

  private getCellRect(cell: number): Rect {
    return {
      x: (cell % this.stride) * CELL_SIZE,
      y: Math.floor(cell / this.stride) * CELL_SIZE,
      w: CELL_SIZE,
      h: CELL_SIZE,
    };
  }
}
