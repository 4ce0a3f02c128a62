const FLAT_STRING = String.raw`\((?:[^\\()]|\\[^])*\)`;
const FLAT_STRINGS = new RegExp(FLAT_STRING, "g");
const CONTAINER = /^(?:<<[^\0%()]*>>|\[[^\0%()]*\])$/;
const STRING_OR_REF = new RegExp(
  String.raw`${FLAT_STRING}|(?<=[\s[\]>)])(\d+)\s+(\d+)\s+R`,
  "g",
);

/** Whether `text` is a dictionary or an array without comments, nested strings or NUL separators, which need a parser. */
export function isCopyable(text: string): boolean {
  return CONTAINER.test(text.replace(FLAT_STRINGS, ""));
}

/** Replaces the references in a copyable `text`, and leaves its strings alone. */
export function replaceRefs(
  text: string,
  formatRef: (objectNumber: number, generation: number) => string,
): string {
  return text.replace(
    STRING_OR_REF,
    (match, objectNumber?: string, generation?: string) =>
      objectNumber
        ? formatRef(Number(objectNumber), Number(generation))
        : match,
  );
}
