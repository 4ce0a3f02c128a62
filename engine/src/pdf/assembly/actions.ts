import { Dictionary, toDictionary, type PdfValue } from "../syntax/values";
import { findDestination, toDestinationArray } from "./destinations";
import type { Excerpt } from "./Excerpt";

/** Returns an explicit destination, since two files can use one name. Null if its page is omitted. */
export function copyDestination(
  excerpt: Excerpt,
  value: PdfValue | undefined,
): PdfValue {
  const destination = findDestination(excerpt.source, value);
  return destination && excerpt.first.pages.has(destination.page)
    ? toDestinationArray(destination)
    : null;
}

/** Returns an action and those that follow it, in the order in which they run. */
export function listActions(
  value: PdfValue | undefined,
  actions = new Set<Dictionary>(),
): Set<Dictionary> {
  const action = toDictionary(value);
  if (action && !actions.has(action)) {
    actions.add(action);
    for (const next of action.getArray("Next")) listActions(next, actions);
  }
  return actions;
}

/** Copies a chain of actions without the jumps to omitted pages. Null if none remains. */
export function copyAction(
  excerpt: Excerpt,
  value: PdfValue | undefined,
): PdfValue {
  const [first, ...following] = [...listActions(value)].flatMap((action) => {
    const copy = new Dictionary(action);
    copy.delete("Next");
    if (action.getName("S") !== "GoTo") return [copy];
    const destination = copyDestination(excerpt, action.get("D"));
    return destination ? [copy.set("D", destination)] : [];
  });
  if (following.length > 0) first?.set("Next", following);
  return first ?? null;
}

/** Replaces the destination and the actions of a copied page, annotation, field or bookmark. */
export function retargetActions(excerpt: Excerpt, owner: Dictionary): void {
  if (owner.has("Dest"))
    owner.set("Dest", copyDestination(excerpt, owner.get("Dest")));
  if (owner.has("A")) owner.set("A", copyAction(excerpt, owner.get("A")));
  const triggers = owner.getDictionary("AA");
  if (triggers)
    owner.set(
      "AA",
      new Dictionary(
        [...triggers].map(([trigger, action]) => [
          trigger,
          copyAction(excerpt, action),
        ]),
      ),
    );
}

export function hasTarget(owner: Dictionary): boolean {
  return Boolean(owner.get("Dest") ?? owner.get("A"));
}
