import { IDENTITY_MATRIX } from "@sheaf/common/geometry/createMatrix";
import { multiplyMatrices, type Matrix } from "@sheaf/common/geometry/matrix";
import type { TextRange } from "@sheaf/common/text/PageText";
import { readMatrixBefore, readNumbersBefore } from "./scanContent";
import {
  createOperatorPattern,
  decodeContent,
  forEachToken,
  NAME_PATTERN,
} from "./tokenizeContent";

/** In page units. PDFium's text omits a run narrower than 0.01, which one glyph below this size can be. */
const MIN_TEXT_SIZE = 0.2;
const TOKEN_PATTERN = [
  NAME_PATTERN,
  String.raw`<[\da-fA-F\s]+>`,
  createOperatorPattern(["q", "Q", "cm", "ET", "Tm", "Tf", "Tz"]),
].join("|");

/** The byte range of a string operand, with its delimiters. */
export interface ShownString extends TextRange {
  fontName: string;
}

interface TextState {
  matrix: Matrix;
  textMatrix: Matrix;
  fontName: string;
  fontSize: number;
  horizontalScale: number;
}

function isZeroSize({
  matrix,
  textMatrix,
  fontSize,
  horizontalScale,
}: TextState): boolean {
  const [a, b, c, d] = multiplyMatrices(
    [fontSize * horizontalScale, 0, 0, fontSize, 0, 0],
    multiplyMatrices(textMatrix, matrix),
  );
  const longerSide = Math.sqrt(Math.max(a * a + b * b, c * c + d * d));
  return Math.abs(a * d - b * c) <= MIN_TEXT_SIZE * longerSide;
}

/** Returns the strings that content, drawn under `matrix`, shows with almost no width or height. */
export function findZeroSizeStrings(
  bytes: Uint8Array,
  matrix: Matrix,
): ShownString[] {
  const content = decodeContent(bytes);
  const strings: ShownString[] = [];
  const savedStates: TextState[] = [];
  let state: TextState = {
    matrix,
    textMatrix: IDENTITY_MATRIX,
    fontName: "",
    fontSize: 1,
    horizontalScale: 1,
  };
  let name = "";
  // Some writers show each glyph as its own string.
  let isStateZeroSize: boolean | undefined;

  function visitString(start: number, end: number): void {
    const { fontName } = state;
    isStateZeroSize ??= isZeroSize(state);
    if (fontName && isStateZeroSize) strings.push({ start, end, fontName });
  }

  function applyOperator(token: string, position: number): void {
    const readNumber = (): number =>
      readNumbersBefore(content, position, 1)[0] ?? 0;
    isStateZeroSize = undefined;
    if (token === "q") savedStates.push({ ...state });
    else if (token === "Q") state = savedStates.pop() ?? state;
    else if (token === "cm")
      state.matrix = multiplyMatrices(
        readMatrixBefore(content, position),
        state.matrix,
      );
    else if (token === "Tm")
      state.textMatrix = readMatrixBefore(content, position);
    else if (token === "ET") state.textMatrix = IDENTITY_MATRIX;
    else if (token === "Tz") state.horizontalScale = readNumber() / 100;
    else [state.fontName, state.fontSize] = [name, readNumber()];
  }

  function visitToken(token: string, position: number): void {
    if (token.startsWith("<")) visitString(position, position + token.length);
    else if (token.startsWith("/")) name = token;
    else applyOperator(token, position);
  }

  forEachToken(content, TOKEN_PATTERN, visitToken, visitString);
  return strings;
}
