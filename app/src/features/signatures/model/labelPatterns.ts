// In English, Spanish, French, German, Portuguese and Italian.
const SIGNATURE_WORD =
  /\b(sign(ature|ed|ing)?|firma|unterschrift|assinatura)\b/i;
const DATE_WORD = /\b(dated?|fecha|datum|data)\b/i;
/** What can accompany the word without making it another date, such as one of birth. */
const NEUTRAL_TEXT =
  /\(.*?\)|\b(today|hoy|place|lugar|lieu|ort|and|und|et|de|[a-z]|[adjmy]+)\b|\d\w*/gi;

export function hasDateWord(text: string): boolean {
  return DATE_WORD.test(text);
}

/** Whether a label asks for the date of signing. */
export function isDateLabel(label: string): boolean {
  const qualifier = label.replace(DATE_WORD, "").replace(NEUTRAL_TEXT, "");
  return (
    hasDateWord(label) &&
    (SIGNATURE_WORD.test(label) || !/[a-z]/i.test(qualifier))
  );
}

export function isSignatureLabel(label: string): boolean {
  return SIGNATURE_WORD.test(label) && !hasDateWord(label);
}
