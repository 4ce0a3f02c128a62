import { getSum } from "../math/getSum";

export function getTotalLength(items: readonly { length: number }[]): number {
  return getSum(items.map(({ length }) => length));
}
