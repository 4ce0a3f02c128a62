import { getRectCenter } from "@sheaf/common/geometry/rects";
import {
  findIntervalIndex,
  getGap,
  getLength,
  getXInterval,
  toIntervals,
  type Interval,
} from "../intervals";
import type { Phrase } from "../phrases";
import { joinCollinear, SNAP_DISTANCE, type Rule } from "./rules";

/** In points. A rule that is drawn cell by cell stops at the spacing between cells. */
const MAX_CELL_SPACING = 20;
/** In points. Two columns of prose need more. */
const MIN_RULE_LENGTH = 150;

/** The text between two horizontal rules. The interval of a band above the first rule or below the last is infinite. */
export interface RuledBand extends Interval {
  phrases: Phrase[];
}

function groupByExtent(rules: readonly Rule[]): [Rule, ...Rule[]][] {
  const groups: [Rule, ...Rule[]][] = [];
  for (const rule of rules) {
    const group = groups.find(
      ([{ start, end }]) =>
        Math.abs(start - rule.start) <= SNAP_DISTANCE &&
        Math.abs(end - rule.end) <= SNAP_DISTANCE,
    );
    if (group) group.push(rule);
    else groups.push([rule]);
  }
  return groups;
}

/** Returns each set of several long rules that have the same ends, from the top. */
export function findRuleStacks(horizontalRules: readonly Rule[]): Rule[][] {
  const rules = joinCollinear(horizontalRules, MAX_CELL_SPACING).filter(
    (rule) => getLength(rule) >= MIN_RULE_LENGTH,
  );
  return groupByExtent(rules).filter((stack) => stack.length > 1);
}

/** Divides the phrases that are above, between and below the rules of `stack`. */
export function splitIntoBands(
  stack: readonly Rule[],
  phrases: readonly Phrase[],
): RuledBand[] {
  const yEdges = [
    -Infinity,
    ...stack.map(({ position }) => position),
    Infinity,
  ];
  const bands = toIntervals(yEdges).map((interval): RuledBand => ({
    ...interval,
    phrases: [],
  }));
  for (const phrase of phrases) {
    if (getGap(stack[0]!, getXInterval(phrase.rect)) >= 0) continue;
    bands[
      findIntervalIndex(yEdges, getRectCenter(phrase.rect).y)
    ]!.phrases.push(phrase);
  }
  return bands;
}
