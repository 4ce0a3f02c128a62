export const privacyErrors = {
  TARGET_SIZE_INVALID: { message: "Enter a size, like 200 KB." },
  PASSWORD_TOO_SHORT: { message: "Use at least 6 characters." },
  PASSWORD_TOO_LONG: {
    message: "That’s too long for a PDF password. Use a shorter one.",
  },
  PASSWORDS_DIFFER: { message: "Type the same password again." },
  NOT_ENCRYPTED: {
    title: "Already unlocked",
    message: "This file has no password to remove.",
  },
  OWNERSHIP_NOT_CONFIRMED: { message: "Tick the box to continue." },
  NOTHING_MARKED: { message: "Find words, draw a box or choose pages." },
  NO_MATCHES: {
    title: "Nothing to redact",
    message: "Those words aren’t in this file.",
  },
  SCANS_NOT_SEARCHED: {
    title: "Some pages weren’t searched",
    message:
      "They’re pictures, with no text. Recognize their text, or draw boxes on them.",
  },
  NOTHING_RECOVERED: {
    title: "No pages could be recovered",
    message:
      "Too much of this file is missing. Download it again, or ask for a new copy.",
  },
  ENCRYPTED_FILE_UNREPAIRABLE: {
    title: "This file can’t be repaired",
    message:
      "It has a password, and the part that unlocks it is damaged. Ask for a new copy.",
  },
};
