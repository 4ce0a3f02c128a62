import type { ToolStringsById } from "../../ToolStrings";

export const readingTools: ToolStringsById = {
  view: {
    shortName: "Read",
    name: "Read PDF",
    hint: "Open a PDF to read, search and copy from it",
    keywords:
      "view, viewer, open, reader, show, preview, search, find a word, copy text, bookmarks, contents",
  },
  listen: {
    shortName: "Listen",
    name: "Listen to PDF",
    hint: "Hear a PDF read aloud",
    keywords:
      "read aloud, read out loud, text to speech, tts, speak, voice, audio, audiobook, narrate",
  },
  ocr: {
    shortName: "OCR",
    name: "Recognize text (OCR)",
    hint: "Make a scan searchable, and its text easy to copy",
    keywords:
      "ocr, scan, scanned, make searchable, recognise, text recognition, select text, copy text from a scan",
    progressLabel: "Recognizing text",
    nameSuffix: "searchable",
    fields: {
      language: {
        label: "Language of the document",
        choices: {
          auto: "Automatic",
          eng: "English",
          spa: "Spanish",
          fra: "French",
          deu: "German",
          por: "Portuguese",
        },
      },
      pageRanges: {
        label: "Pages",
        placeholder: "All pages",
        hint: "Pages that already have text are skipped.",
      },
    },
  },
};
