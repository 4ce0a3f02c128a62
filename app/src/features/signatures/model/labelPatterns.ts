// In English, Spanish, French, German, Portuguese and Italian.
const SIGNATURE_WORDS = /\b(sign(ature|ed)?|firma|unterschrift|assinatura)\b/i;
const DATE_WORDS = /\b(dated?|fecha|datum)\b|^data\W*$/i;
const OTHER_DATE_WORDS =
  /birth|\bdob\b|nacimiento|naissance|geburt|nasci|expir|employ/i;

/** Whether a label asks for the date of signing. */
export function isDateLabel(label: string): boolean {
  return DATE_WORDS.test(label) && !OTHER_DATE_WORDS.test(label);
}

export function isSignatureLabel(label: string): boolean {
  return SIGNATURE_WORDS.test(label) && !DATE_WORDS.test(label);
}
