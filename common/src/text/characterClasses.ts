export const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** The content of a character class: the scripts that are written without spaces. */
export const UNSPACED_SCRIPTS = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}`;
