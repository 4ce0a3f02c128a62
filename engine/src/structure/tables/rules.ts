import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import type { Rect } from "@sheaf/common/geometry/types";
import {
  getLength,
  getMidpoint,
  getXInterval,
  getYInterval,
  type Interval,
} from "../intervals";

/** Lines this close, in points, are one line or touch. */
export const SNAP_DISTANCE = 3;
const MIN_RULE_LENGTH = 6;

/** A straight line along one axis, at `position` on the other. */
export interface Rule extends Interval {
  position: number;
}

export interface Rules {
  horizontal: Rule[];
  vertical: Rule[];
}

/** Producers draw a line cell by cell, dash by dash, or twice. */
export function joinCollinear(
  pieces: readonly Rule[],
  maxGap = SNAP_DISTANCE,
): Rule[] {
  const tracks = groupConsecutive(
    [...pieces].sort((first, second) => first.position - second.position),
    (previous, piece) =>
      piece.position - previous.position <= SNAP_DISTANCE / 2,
  );
  return tracks
    .flatMap((track) => {
      const rules: Rule[] = [];
      for (const piece of track.sort(
        (first, second) => first.start - second.start,
      )) {
        const last = rules.at(-1);
        if (last && piece.start - last.end <= maxGap)
          last.end = Math.max(last.end, piece.end);
        else rules.push({ ...piece });
      }
      return rules;
    })
    .filter((rule) => getLength(rule) >= MIN_RULE_LENGTH);
}

export function toRules(rulings: readonly Rect[]): Rules {
  const [horizontal, vertical]: [Rule[], Rule[]] = [[], []];
  for (const rect of rulings) {
    const [xInterval, yInterval] = [getXInterval(rect), getYInterval(rect)];
    if (rect.w >= rect.h)
      horizontal.push({ ...xInterval, position: getMidpoint(yInterval) });
    else vertical.push({ ...yInterval, position: getMidpoint(xInterval) });
  }
  return {
    horizontal: joinCollinear(horizontal),
    vertical: joinCollinear(vertical),
  };
}

function spansPosition({ start, end }: Rule, position: number): boolean {
  return position >= start - SNAP_DISTANCE && position <= end + SNAP_DISTANCE;
}

/** Whether a rule at `position` runs along the middle of `side`. */
export function isRuled(
  rules: readonly Rule[],
  position: number,
  side: Interval,
): boolean {
  const midpoint = getMidpoint(side);
  return rules.some(
    (rule) =>
      Math.abs(rule.position - position) <= SNAP_DISTANCE &&
      rule.start <= midpoint &&
      midpoint <= rule.end,
  );
}

/** Returns the sets of rules that touch one another. */
export function findLattices({ horizontal, vertical }: Rules): Rules[] {
  const unvisited = {
    horizontal: new Set(horizontal),
    vertical: new Set(vertical),
  };

  function collectRules(rule: Rule, axis: keyof Rules, lattice: Rules): Rules {
    const otherAxis = axis === "vertical" ? "horizontal" : "vertical";
    unvisited[axis].delete(rule);
    lattice[axis].push(rule);
    for (const other of unvisited[otherAxis])
      if (
        spansPosition(rule, other.position) &&
        spansPosition(other, rule.position)
      )
        collectRules(other, otherAxis, lattice);
    return lattice;
  }

  const lattices: Rules[] = [];
  for (const rule of unvisited.vertical)
    lattices.push(
      collectRules(rule, "vertical", { horizontal: [], vertical: [] }),
    );
  return lattices;
}

/** Returns the distinct positions of `rules`, and the ends of `crossingRules` for a table with open sides. */
export function getEdges(
  rules: readonly Rule[],
  crossingRules: readonly Rule[],
): number[] {
  const positions = [
    ...rules.map(({ position }) => position),
    Math.min(...crossingRules.map(({ start }) => start)),
    Math.max(...crossingRules.map(({ end }) => end)),
  ].sort((first, second) => first - second);
  return groupConsecutive(
    positions,
    (previous, position) => position - previous <= SNAP_DISTANCE,
  ).map((group) => (group[0] + Math.max(...group)) / 2);
}
