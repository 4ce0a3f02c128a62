/** Control characters, unpaired surrogates and non-characters, which XML forbids. */
const UNPRINTABLE = /[\p{Cc}\p{Cs}\ufffe\uffff]/gu;
/** Latin ligatures and the positional forms of Arabic letters. */
const PRESENTATION_FORMS = /[\ufb00-\ufdef\ufe70-\ufefc]+/g;
const SOFT_HYPHEN = "\u00ad";
const PLAIN_ASCII = /^[ -~]*$/;

/** Returns text that is valid in every output format, spelled as it would be typed. */
export function sanitizeText(text: string): string {
  if (PLAIN_ASCII.test(text)) return text;
  return text
    .replace(UNPRINTABLE, "")
    .replace(PRESENTATION_FORMS, (forms) => forms.normalize("NFKC"))
    .replaceAll(SOFT_HYPHEN, "-");
}
