const NON_ASCII_CHARACTER = /[^\0-\x7f]/gu;

// Latin, Hebrew and Arabic marks are optional in writing; those of Indic scripts, Thai and kana are not.
// TeX writes an accent as a spacing character beside its letter.
const IGNORED_CHARACTERS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\u0670]|[\u0640\u200b-\u200f\u2060\ufeff]|[¨¯´¸ˆˇ˘˙˚˛˜˝]/g;

/** Characters that Unicode does not decompose but that people type otherwise. */
const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/[\u00ad\u2010-\u2015\u2212]/g, "-"],
  [/[‘’‚ʼ′]/g, "'"],
  [/[“”„]/g, '"'],
  [/ß/g, "ss"],
  [/æ/g, "ae"],
  [/œ/g, "oe"],
  [/ø/g, "o"],
  [/ł/g, "l"],
  [/đ/g, "d"],
  [/ı/g, "i"],
  [/ς/g, "σ"],
];

const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = REPLACEMENTS.reduce(
      (text, [pattern, replacement]) => text.replace(pattern, replacement),
      character
        .replace(IGNORED_CHARACTERS, "")
        .normalize("NFKD")
        .toLowerCase()
        .replace(IGNORED_CHARACTERS, ""),
    );
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** Removes the differences that search ignores: case, accents, ligatures and typographic punctuation. */
export function foldText(text: string): string {
  return text.replace(NON_ASCII_CHARACTER, foldCharacter).toLowerCase();
}

/** Returns, for each UTF-16 unit of `foldText(text)`, the offset of its character in `text`. */
export function getSourceOffsets(text: string): number[] {
  const sourceOffsets: number[] = [];
  let offset = 0;
  for (const character of text) {
    const unitCount = character < "\x80" ? 1 : foldCharacter(character).length;
    for (let unit = 0; unit < unitCount; unit++) sourceOffsets.push(offset);
    offset += character.length;
  }
  return sourceOffsets;
}
