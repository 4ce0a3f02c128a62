export const layoutErrors = {
  STAMP_TEXT_EMPTY: "Type the text to put on the pages.",
  STAMP_TEXT_TOO_LONG: "This text is too long. Keep it to 300 characters.",
  STAMP_IMAGE_MISSING: "Choose a picture for the watermark.",
  PAGE_TOKEN_MISSING: "Put {page} where the number should go.",
  NO_OPTION_SELECTED: "Turn on at least one of these.",
};
