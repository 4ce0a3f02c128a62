export const assemblyErrors = {
  SINGLE_PAGE: {
    title: "Nothing to split",
    message: "This file has only one page.",
  },
  NO_BOOKMARKS: {
    title: "No bookmarks to split at",
    message: "No bookmark divides this file. Split it by page ranges instead.",
  },
  PAGES_PER_PART_INVALID: {
    title: "Check the number of pages",
    message: "Enter a number from 1 to {{maximum}}.",
  },
  PART_SIZE_TOO_SMALL: {
    title: "Size too small",
    message: "Enter at least 100 KB.",
  },
  NO_PAGES_LEFT: {
    title: "No pages left",
    message: "A PDF needs at least one page. Leave one unselected.",
  },
};
