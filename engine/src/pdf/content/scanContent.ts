import { IDENTITY_MATRIX } from "@sheaf/common/geometry/createMatrix";
import { multiplyMatrices, type Matrix } from "@sheaf/common/geometry/matrix";
import { SPACE } from "../syntax/ascii";
import { Lexer } from "../syntax/Lexer";
import {
  createOperatorPattern,
  decodeContent,
  forEachToken,
  NAME_PATTERN,
} from "./tokenizeContent";

const CATEGORY_BY_OPERATOR = {
  Do: "XObject",
  scn: "Pattern",
  SCN: "Pattern",
  sh: "Shading",
  gs: "ExtGState",
  Tf: "Font",
  BDC: "Properties",
  DP: "Properties",
} as const;

type ResourceOperator = keyof typeof CATEGORY_BY_OPERATOR;
export type ResourceCategory = (typeof CATEGORY_BY_OPERATOR)[ResourceOperator];

export const RESOURCE_CATEGORIES: readonly ResourceCategory[] = [
  ...new Set(Object.values(CATEGORY_BY_OPERATOR)),
];

export interface ResourceReference {
  category: ResourceCategory;
  /** One character per byte. */
  name: string;
  /** Returns the transform in force at the operator, relative to the start of the content. */
  getMatrix(): Matrix;
}

const TOKEN_PATTERN = [
  NAME_PATTERN,
  createOperatorPattern(["q", "Q", "cm", ...Object.keys(CATEGORY_BY_OPERATOR)]),
].join("|");
const NUMBER = /[-+]?(?:\d+\.?\d*|\.\d+)/g;
const MAX_MATRIX_TEXT_LENGTH = 200;

export function readNumbersBefore(
  content: string,
  end: number,
  count: number,
): number[] {
  const operands = content
    .slice(Math.max(0, end - MAX_MATRIX_TEXT_LENGTH), end)
    .replace(/%.*/g, "");
  let start = operands.length;
  for (let index = 0; index < count; index++) {
    while (start > 0 && operands.charCodeAt(start - 1) <= SPACE) start--;
    while (start > 0 && operands.charCodeAt(start - 1) > SPACE) start--;
  }
  return operands.slice(start).match(NUMBER)?.slice(-count).map(Number) ?? [];
}

export function readMatrixBefore(content: string, end: number): Matrix {
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = readNumbersBefore(
    content,
    end,
    6,
  );
  return [a, b, c, d, e, f];
}

/** A `cm` operator. Few are needed, so its matrix is parsed on demand. */
interface Transform {
  position: number;
  previous?: Transform;
  matrix?: Matrix;
}

function resolveTransform(content: string, last: Transform): Matrix {
  const pending: Transform[] = [];
  let transform: Transform | undefined = last;
  for (; transform && !transform.matrix; transform = transform.previous)
    pending.push(transform);
  return pending.reduceRight(
    (outer, next) =>
      (next.matrix = multiplyMatrices(
        readMatrixBefore(content, next.position),
        outer,
      )),
    transform?.matrix ?? IDENTITY_MATRIX,
  );
}

/** Returns each use of a named resource in a content stream, in drawing order. */
export function scanContent(bytes: Uint8Array): ResourceReference[] {
  const content = decodeContent(bytes);
  const references: ResourceReference[] = [];
  const savedTransforms: Transform[] = [];
  let transform: Transform = { position: 0, matrix: IDENTITY_MATRIX };
  let name = "";
  forEachToken(content, TOKEN_PATTERN, (token, position) => {
    if (token === "q") savedTransforms.push(transform);
    else if (token === "Q") transform = savedTransforms.pop() ?? transform;
    else if (token === "cm") transform = { position, previous: transform };
    else if (token.startsWith("/"))
      name = new Lexer(bytes, position).readName();
    else {
      const category = CATEGORY_BY_OPERATOR[token as ResourceOperator];
      const getMatrix = resolveTransform.bind(null, content, transform);
      references.push({ category, name, getMatrix });
    }
  });
  return references;
}
