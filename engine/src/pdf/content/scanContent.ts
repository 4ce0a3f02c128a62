import { IDENTITY_MATRIX } from "@sheaf/common/geometry/createMatrix";
import { multiplyMatrices, type Matrix } from "@sheaf/common/geometry/matrix";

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
  name: string;
  /** Returns the transform in force at the operator, relative to the start of the content. */
  getMatrix(): Matrix;
}

const DELIMITERS = String.raw`\0\t\n\f\r ()<>[\]{}/%`;
// Path and text operators are most of a page, so the pattern skips them natively.
const TOKEN = new RegExp(
  String.raw`\(|%[^\r\n]*|/[^${DELIMITERS}]*|\b(?:q|Q|cm|ID|${Object.keys(CATEGORY_BY_OPERATOR).join("|")})(?![^${DELIMITERS}])`,
  "g",
);
const INLINE_IMAGE_END = /EI(?=\s+Q\s|\s[\s -~]{8}|\s[\s -~]*$|$)/g;
const NUMBER = /[-+]?(?:\d+\.?\d*|\.\d+)/g;
const MAX_MATRIX_TEXT_LENGTH = 200;

function findStringEnd(content: string, start: number): number {
  let depth = 1;
  let position = start;
  while (depth > 0 && position < content.length) {
    const character = content[position++];
    if (character === "\\") position++;
    else if (character === "(") depth++;
    else if (character === ")") depth--;
  }
  return position;
}

function findInlineImageEnd(content: string, start: number): number {
  INLINE_IMAGE_END.lastIndex = start;
  return INLINE_IMAGE_END.exec(content)?.index ?? content.length;
}

function readMatrixBefore(content: string, end: number): Matrix {
  const operands = content
    .slice(Math.max(0, end - MAX_MATRIX_TEXT_LENGTH), end)
    .replace(/%.*/g, "")
    .match(NUMBER);
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] =
    operands?.slice(-6).map(Number) ?? [];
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

function decodeName(bytes: Uint8Array): string {
  const decoder = new TextDecoder();
  return decoder
    .decode(bytes)
    .replace(/(#[\da-f]{2})+/gi, (escapes) =>
      decoder.decode(
        Uint8Array.from(escapes.slice(1).split("#"), (digits) =>
          parseInt(digits, 16),
        ),
      ),
    );
}

/** Returns each use of a named resource in a content stream, in drawing order. */
export function scanContent(bytes: Uint8Array): ResourceReference[] {
  const content = new TextDecoder("latin1").decode(bytes);
  const references: ResourceReference[] = [];
  const savedTransforms: Transform[] = [];
  let transform: Transform = { position: 0, matrix: IDENTITY_MATRIX };
  let name = "";

  TOKEN.lastIndex = 0;
  for (let match; (match = TOKEN.exec(content));) {
    const [token] = match;
    const end = TOKEN.lastIndex;
    if (token === "(") TOKEN.lastIndex = findStringEnd(content, end);
    else if (token === "ID") TOKEN.lastIndex = findInlineImageEnd(content, end);
    else if (token === "q") savedTransforms.push(transform);
    else if (token === "Q") transform = savedTransforms.pop() ?? transform;
    else if (token === "cm")
      transform = { position: match.index, previous: transform };
    else if (/^\/\w*$/.test(token)) name = token.slice(1);
    else if (token.startsWith("/"))
      name = decodeName(bytes.subarray(match.index + 1, end));
    else if (token in CATEGORY_BY_OPERATOR) {
      const category = CATEGORY_BY_OPERATOR[token as ResourceOperator];
      const getMatrix = resolveTransform.bind(null, content, transform);
      references.push({ category, name, getMatrix });
    }
  }
  return references;
}
