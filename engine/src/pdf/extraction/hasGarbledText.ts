import type { TextPage } from "../text/TextPage";

const SAMPLE_COUNTS = { min: 20, max: 300 };
/** Bullets, check boxes and mathematical symbols often have no mapping on a sound page. */
const MAX_UNMAPPED_FRACTION = 0.5;
/** Text in the Latin script has about 0.4. */
const MIN_VOWEL_OR_DIGIT_FRACTION = 0.3;
const VOWEL_OR_DIGIT = /[aeiou\d]/i;
const SPACE_OR_LEADER = /[\s.]/;
const PLACEHOLDER_CHARACTER = /[\p{Cc}\p{Co}\ufffd]/u;

interface Sample {
  character: string;
  isUnmapped: boolean;
}

function sampleCharacters({
  runtime: { fn },
  pointer,
  characterCount,
}: TextPage): Sample[] {
  const step = Math.ceil(characterCount / SAMPLE_COUNTS.max);
  const samples: Sample[] = [];
  for (let index = 0; index < characterCount; index += step) {
    const character = String.fromCharCode(
      fn.FPDFText_GetUnicode(pointer, index),
    );
    if (SPACE_OR_LEADER.test(character)) continue;
    const isUnmapped =
      PLACEHOLDER_CHARACTER.test(character) ||
      fn.FPDFText_HasUnicodeMapError(pointer, index) === 1;
    samples.push({ character, isUnmapped });
  }
  return samples;
}

/**
 * Whether most of the page's text lacks a usable character map. PDFium then reports glyph codes
 * as characters, which is right only where the codes happen to be ASCII, as in TeX's bitmap fonts.
 */
export function hasGarbledText(textPage: TextPage): boolean {
  const samples = sampleCharacters(textPage);
  const unmapped = samples.filter(({ isUnmapped }) => isUnmapped);
  const vowelsAndDigits = unmapped.filter(({ character }) =>
    VOWEL_OR_DIGIT.test(character),
  );
  return (
    unmapped.length >= SAMPLE_COUNTS.min &&
    unmapped.length > MAX_UNMAPPED_FRACTION * samples.length &&
    vowelsAndDigits.length < MIN_VOWEL_OR_DIGIT_FRACTION * unmapped.length
  );
}
