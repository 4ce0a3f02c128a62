import {
  createOperatorPattern,
  decodeContent,
  forEachToken,
} from "./tokenizeContent";

const SAVE_OR_RESTORE = createOperatorPattern(["q", "Q"]);

export interface StateDepth {
  /** The lowest depth reached: negative if a `Q` has no `q`. */
  minimum: number;
  final: number;
}

/** Counts the `q` and `Q` operators of a content stream. */
export function measureStateDepth(content: Uint8Array): StateDepth {
  let depth = 0;
  let minimum = 0;
  forEachToken(decodeContent(content), SAVE_OR_RESTORE, (operator) => {
    depth += operator === "q" ? 1 : -1;
    minimum = Math.min(minimum, depth);
  });
  return { minimum, final: depth };
}
