import type { ToolStringsById } from "../../ToolStrings";

export const assemblyTools: ToolStringsById = {
  merge: {
    shortName: "Merge",
    name: "Merge PDFs",
    hint: "Join files in the order you choose",
    keywords:
      "combine, join, append, put together, one file, concatenate, bind",
    progressLabel: "Merging files",
    nameSuffix: "merged",
  },
  split: {
    shortName: "Split",
    name: "Split PDF",
    hint: "Cut one PDF into several",
    keywords:
      "separate, divide, cut, break up, chapters, parts, single pages, half",
    progressLabel: "Splitting",
    nameSuffix: "part",
    fields: {
      mode: {
        label: "Split by",
        choices: {
          ranges: "Page ranges",
          everyN: "Every N pages",
          everyPage: "Every page",
          size: "File size",
          half: "In half",
          bookmarks: "Bookmarks",
        },
      },
      partRanges: {
        label: "Pages",
        placeholder: "1-3, 5, 8-",
        hint: "Each range becomes its own file.",
      },
      pagesPerPart: { label: "Pages per file" },
      maxPartBytes: { label: "Largest file size" },
    },
  },
  organize: {
    shortName: "Organize",
    name: "Organize pages",
    hint: "Reorder, rotate, copy and delete pages",
    keywords:
      "reorder, rearrange, sort, move pages, duplicate, copy, organise, blank page",
    progressLabel: "Arranging pages",
    nameSuffix: "organized",
  },
  "extract-pages": {
    shortName: "Extract pages",
    name: "Extract pages",
    hint: "Save the pages you pick as a new PDF",
    keywords: "pick, select, keep pages, pull out, save one page, export pages",
    progressLabel: "Extracting pages",
    nameSuffix: "extract",
  },
  "remove-pages": {
    shortName: "Remove pages",
    name: "Remove pages",
    hint: "Delete the pages you don’t need",
    keywords: "delete pages, erase, drop, discard, get rid of a page",
    progressLabel: "Removing pages",
    nameSuffix: "pages removed",
  },
  "add-pages": {
    shortName: "Add pages",
    name: "Add pages",
    hint: "Insert blank pages, photos or another PDF",
    keywords: "insert, blank page, empty page, append, add photo, cover",
    progressLabel: "Adding pages",
    nameSuffix: "pages added",
    fields: {
      blankPageCount: { label: "Blank pages" },
      position: {
        label: "Where?",
        choices: { start: "Start", afterPage: "After a page", end: "End" },
      },
      afterPage: { label: "After page" },
    },
  },
  rotate: {
    shortName: "Rotate",
    name: "Rotate pages",
    hint: "Turn pages the right way up",
    keywords: "turn, sideways, upside down, landscape, portrait, orientation",
    progressLabel: "Rotating pages",
    nameSuffix: "rotated",
  },
  "reverse-pages": {
    shortName: "Reverse",
    name: "Reverse pages",
    hint: "Put the last page first",
    keywords:
      "backwards, flip order, invert, back to front, scanned in the wrong order",
    progressLabel: "Reversing pages",
    nameSuffix: "reversed",
  },
};
