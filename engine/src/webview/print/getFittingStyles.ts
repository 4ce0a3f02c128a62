import { getSum } from "@sheaf/common/math/getSum";

export type Styles = Record<string, string>;

/** In page widths. A print engine shrinks content up to this width, and clips the rest. */
const MAX_PRINTED_WIDTH = 1.5;
/** About one printed line. */
const MAX_UNWRAPPED_TEXT_LENGTH = 100;
const WRAPPING_WHITE_SPACE: Styles = { nowrap: "normal", pre: "pre-wrap" };

/** Returns 0 unless a width is given as a length. */
function getFixedWidth({
  width,
  minWidth,
  flexBasis,
}: CSSStyleDeclaration): number {
  return Math.max(
    ...[width, minWidth, flexBasis].map((value) =>
      value.endsWith("px") ? parseFloat(value) : 0,
    ),
  );
}

function listChildStyles({ children }: Element): CSSStyleDeclaration[] {
  return Array.from(children, (child) => getComputedStyle(child));
}

/** The parts of a drawing have fixed positions, so it cannot reflow. */
function isDrawing(element: Element): boolean {
  return (
    element.matches("svg") ||
    listChildStyles(element).some(({ position }) => position === "absolute")
  );
}

/** Returns the styles that keep `element` within `pageWidth`, in pixels, or null if it needs none. */
export function getFittingStyles(
  element: Element,
  style: CSSStyleDeclaration,
  pageWidth: number,
): Styles | null {
  const maxWidth = MAX_PRINTED_WIDTH * pageWidth;
  const width = getFixedWidth(style);
  if (width > maxWidth) {
    return isDrawing(element)
      ? { width: `${width}px`, zoom: String(pageWidth / width) }
      : {
          width: "100%",
          "min-width": "0",
          "flex-basis": "auto",
          "box-sizing": "border-box",
          "table-layout": "auto",
        };
  }
  if (
    style.display.endsWith("flex") &&
    style.flexDirection === "row" &&
    getSum(listChildStyles(element).map(getFixedWidth)) > maxWidth
  )
    return { "flex-wrap": "wrap" };

  const whiteSpace = WRAPPING_WHITE_SPACE[style.whiteSpace];
  return whiteSpace &&
    style.overflowX !== "hidden" &&
    element.textContent.length > MAX_UNWRAPPED_TEXT_LENGTH
    ? { "white-space": whiteSpace }
    : null;
}
