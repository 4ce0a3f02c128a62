import { getBounds } from "@sheaf/common/geometry/rects";
import type { Rect } from "@sheaf/common/geometry/types";
import { getHorizontalGap, getVerticalGap } from "./intervals";

export interface Cluster<Item> {
  rect: Rect;
  items: Item[];
}

/** Groups items until the groups' bounds are more than `maxGap` apart. */
export function clusterByDistance<Item extends { rect: Rect }>(
  items: readonly Item[],
  maxGap: number,
): Cluster<Item>[] {
  const clusters: Cluster<Item>[] = [];
  for (const item of items) {
    let cluster = { rect: item.rect, items: [item] };
    const isNear = ({ rect }: Cluster<Item>): boolean =>
      getHorizontalGap(rect, cluster.rect) <= maxGap &&
      getVerticalGap(rect, cluster.rect) <= maxGap;
    for (
      let index = clusters.findIndex(isNear);
      index >= 0;
      index = clusters.findIndex(isNear)
    ) {
      const neighbor = clusters.splice(index, 1)[0]!;
      neighbor.rect = getBounds([neighbor, cluster]);
      for (const member of cluster.items) neighbor.items.push(member);
      cluster = neighbor;
    }
    clusters.push(cluster);
  }
  return clusters;
}
