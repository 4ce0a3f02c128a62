import type { Size } from "@sheaf/common/geometry/types";
import { math } from "@silurus/ooxml/math";
import { formatEquation } from "./formatEquation";

/** A relative change of width that cannot be seen, but gives another key. */
const WIDTH_STEP = 1e-6;
const KEY_DIGIT_COUNT = 9;

type EquationPicture = Awaited<ReturnType<typeof math.mathMLToSvg>>;

interface Equation extends Pick<EquationPicture, "widthEm" | "ascentEm"> {
  text: string;
}

// The library paints an equation as an anonymous canvas, so its proportions identify it.
const equationsByAspectRatio = new Map<string, Equation>();

function getKey({ width, height }: Size): string {
  return (width / height).toPrecision(KEY_DIGIT_COUNT);
}

/** Typesets an equation in unique proportions, and keeps its text until `signal` aborts. */
export async function typesetEquation(
  mathMl: string,
  signal: AbortSignal,
): Promise<EquationPicture> {
  const picture = await math.mathMLToSvg(mathMl);
  const { ascentEm, descentEm } = picture;
  const size = { width: picture.widthEm, height: ascentEm + descentEm };
  if (size.width * size.height === 0) return picture;
  do size.width *= 1 + WIDTH_STEP;
  while (equationsByAspectRatio.has(getKey(size)));
  const [key, widthEm] = [getKey(size), size.width];
  const text = formatEquation(mathMl);
  equationsByAspectRatio.set(key, { text, widthEm, ascentEm });
  signal.addEventListener("abort", () => equationsByAspectRatio.delete(key));
  return { ...picture, widthEm };
}

/** Returns the equation that a picture of `size` shows, if it is one. */
export function findEquation(size: Size): Equation | undefined {
  return equationsByAspectRatio.get(getKey(size));
}
