export const generalErrors = {
  FILE_TOO_LARGE: {
    title: "File too large",
    message: "Sheaf opens files of up to 200 MB.",
  },
  FILE_EMPTY: {
    title: "This file is empty",
    message:
      "It may not have finished downloading. Get it again, or choose another file.",
  },
  FILE_UNREADABLE: {
    title: "Can’t read this file",
    message: "It may have moved, or may still be downloading. Choose it again.",
  },
  WRONG_FILE_TYPE: {
    title: "Not the right kind of file",
    message: "This tool can’t open its format. Choose another file.",
  },
  CORRUPT_FILE: {
    title: "This file is damaged",
    message: "Repair can often recover its pages.",
  },
  TOO_MANY_PAGES: {
    title: "Too many pages",
    message: "Sheaf works with up to {{maximum, number}} pages.",
  },
  PASSWORD_REQUIRED: {
    title: "This file is protected",
    message: "Choose it again and enter its password.",
  },
  WRONG_PASSWORD: {
    title: "Wrong password",
    message: "That password is not right. Try again.",
  },
  PERMISSION_DENIED: {
    title: "Sheaf needs your permission",
    message:
      "Access to your camera, photos or files is turned off. Allow it in your device’s settings.",
  },
  STORAGE_FULL: {
    title: "Not enough space",
    message: "Your device is full. Free up some space and try again.",
  },
  WRITE_FAILED: {
    title: "Couldn’t save",
    message: "The file couldn’t be saved there. Try another folder.",
  },
  UNKNOWN_TOOL: { message: "This tool isn’t available." },
  TOO_FEW_INPUTS: { message: "Choose at least {{minimum}} files." },
  TOO_MANY_INPUTS: {
    title: "Too many files",
    message:
      "This tool takes up to {{maximum}} files, so this one and any after it were left out.",
  },
  SIGNATURE_WOULD_BREAK: {
    title: "This file is digitally signed",
    message:
      "The signature won’t be valid in the new file. Your original stays as it is.",
  },
  CANCELLED: { title: "Cancelled", message: "Nothing was changed." },
  ENGINE_UNAVAILABLE: {
    title: "The tools didn’t load",
    message:
      "Try again. If it keeps happening, update Android System WebView or, on an iPhone, exclude Sheaf from Lockdown Mode.",
  },
  ENGINE_CRASHED: {
    title: "The tool stopped",
    message:
      "Your device may be low on memory. Close other apps and try again.",
  },
  INTERNAL_ERROR: {
    title: "That didn’t work",
    message: "Sheaf couldn’t finish this. Your files are unchanged.",
  },
  INVALID_OPTION: { message: "Enter a valid value." },
  VALUE_TOO_SMALL: { message: "Use {{minimum, number}} or more." },
  VALUE_TOO_LARGE: { message: "Use {{maximum, number}} or less." },
  PAGE_RANGES_EMPTY: { message: "Enter the pages, like 1-3, 5, 8-" },
  PAGE_RANGES_MALFORMED: {
    message: "Use page numbers from 1, like 1-3, 5, 8-",
  },
  PAGE_RANGE_REVERSED: {
    message: "Put the lower page first: {{endPage}}-{{startPage}}.",
  },
  PAGE_OUT_OF_RANGE: {
    message: "This file has only {{count, number}} pages.",
    message_one: "This file has only one page.",
  },
  UNSUPPORTED_CHARACTERS: {
    title: "Some characters can’t be written",
    message: "Sheaf has no font for {{characters}}. Remove or replace them.",
  },
};
