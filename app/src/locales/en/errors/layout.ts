export const layoutErrors = {
  STAMP_TEXT_EMPTY: { message: "Type the text to put on the pages." },
  STAMP_TEXT_TOO_LONG: {
    message: "This text is too long. Keep it to 300 characters.",
  },
  STAMP_IMAGE_MISSING: { message: "Choose a picture for the watermark." },
  PAGE_TOKEN_MISSING: { message: "Put {page} where the number should go." },
  NO_OPTION_SELECTED: { message: "Turn on at least one of these." },
};
