/** German and Danish close a quotation with marks that Unicode classes as initial. */
const CLOSING_MARKS = /["'\p{Pe}\p{Pf}\p{Pi}]+$/u;
/** Digits after a digit and a mark are part of a number, as in "2.5" or "10:30". */
const FOOTNOTE_NUMBER = /(\D\D)\d+$/;
const SENTENCE_TERMINAL = /\p{Sentence_Terminal}/u;
const COLON = /[:：]/;
const SEMICOLON = /[;；؛]/;
const FINAL_SECTION_NUMBER = /\d\.\d+[)\]]?$/;

/** Returns the last character before any closing quotes, brackets and footnote number. */
function getFinalCharacter(text: string): string {
  return text
    .replace(CLOSING_MARKS, "")
    .replace(FOOTNOTE_NUMBER, "$1")
    .replace(CLOSING_MARKS, "")
    .trimEnd()
    .slice(-1);
}

export function endsSentence(text: string): boolean {
  return SENTENCE_TERMINAL.test(getFinalCharacter(text));
}

/** Whether `text` ends a sentence, or introduces what follows with a colon. */
export function mayEndParagraph(text: string): boolean {
  return endsSentence(text) || COLON.test(getFinalCharacter(text));
}

/** For a break that the next line confirms. A list item can also end with a semicolon, and a caption with "Figure 2.1". */
export function mayEndBlock(text: string): boolean {
  return (
    mayEndParagraph(text) ||
    SEMICOLON.test(getFinalCharacter(text)) ||
    FINAL_SECTION_NUMBER.test(text)
  );
}
