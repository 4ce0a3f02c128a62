import { franc } from "franc-min";

/** Shorter text gives a guess that is wrong too often. */
const MIN_TEXT_LENGTH = 40;
/** Names, codes and numbers say little about the language. */
const UNINFORMATIVE_WORD = /[\p{Lu}\p{N}\p{P}\p{S}]\p{Ll}*\s?/gu;

/** The languages that phones have voices for: franc's code to ISO 639-1. */
const VOICE_LANGUAGES: Record<string, string> = {
  arb: "ar",
  ben: "bn",
  bul: "bg",
  ces: "cs",
  cmn: "zh",
  deu: "de",
  ell: "el",
  eng: "en",
  fra: "fr",
  hin: "hi",
  hun: "hu",
  ind: "id",
  ita: "it",
  jpn: "ja",
  kor: "ko",
  nld: "nl",
  pol: "pl",
  por: "pt",
  ron: "ro",
  rus: "ru",
  spa: "es",
  swe: "sv",
  tam: "ta",
  tel: "te",
  tha: "th",
  tur: "tr",
  ukr: "uk",
  vie: "vi",
};

/** franc-min has no model for Hebrew, which its script identifies. */
function isHebrew(text: string): boolean {
  return text.replace(/\P{sc=Hebrew}/gu, "").length > text.length / 2;
}

/** Returns an ISO 639-1 code, or null if the text does not tell. */
export function detectLanguage(text: string): string | null {
  if (isHebrew(text)) return "he";
  const code = franc(text.replace(UNINFORMATIVE_WORD, ""), {
    minLength: MIN_TEXT_LENGTH,
    only: Object.keys(VOICE_LANGUAGES),
  });
  return VOICE_LANGUAGES[code] ?? null;
}
