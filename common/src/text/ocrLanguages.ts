/** The bundled recognition models, by ISO 639-3 code. */
export const OCR_LANGUAGES = ["eng", "spa", "fra", "deu", "por"] as const;

export type OcrLanguage = (typeof OCR_LANGUAGES)[number];

/** `auto` detects the language of each page. */
export const OCR_LANGUAGE_CHOICES = ["auto", ...OCR_LANGUAGES] as const;

export type OcrLanguageChoice = (typeof OCR_LANGUAGE_CHOICES)[number];
