import type { ToolStringsById } from "../../ToolStrings";

export const privacyTools: ToolStringsById = {
  compress: {
    shortName: "Compress",
    name: "Compress PDF",
    hint: "Shrink a PDF for email or an upload",
    keywords:
      "shrink, reduce size, make smaller, too big, too large, upload limit, email, optimize, kb, mb",
    progressLabel: "Compressing pictures",
    nameSuffix: "compressed",
    fields: {
      level: {
        label: "How small?",
        choices: {
          light: "Light",
          recommended: "Recommended",
          strong: "Strong",
          targetSize: "Fit a size",
        },
        descriptions: {
          light: "Best quality, good for printing",
          recommended: "Sharp on screen, much smaller",
          strong: "Smallest file, softer pictures",
          targetSize: "Stay under an upload limit, like 200\u00a0KB",
        },
      },
      targetBytes: { label: "No larger than" },
    },
  },
  redact: {
    shortName: "Redact",
    name: "Redact PDF",
    hint: "Black out private details for good",
    keywords:
      "black out, censor, hide text, remove names, anonymize, confidential, sensitive, private, erase",
    progressLabel: "Removing marked content",
    nameSuffix: "redacted",
  },
  "remove-hidden-data": {
    shortName: "Hidden data",
    name: "Remove hidden data",
    hint: "Clear names, comments and history before you share",
    keywords:
      "sanitize, clean, scrub, metadata, author, attachments, scripts, javascript, comments, revisions, anonymous, privacy",
    progressLabel: "Removing hidden data",
    nameSuffix: "cleaned",
  },
  protect: {
    shortName: "Protect",
    name: "Protect PDF",
    hint: "Lock a PDF with a password",
    keywords: "add password, lock, encrypt, secure, aes, private",
    progressLabel: "Encrypting",
    nameSuffix: "protected",
    fields: {
      newPassword: {
        label: "New password",
        hint: "A longer one is harder to guess.",
      },
      repeatedPassword: { label: "Repeat password" },
    },
  },
  unlock: {
    shortName: "Unlock",
    name: "Unlock PDF",
    hint: "Remove the password from a PDF you own",
    keywords: "remove password, decrypt, unprotect, open, restrictions, locked",
    runLabel: "It’s mine, unlock it",
    progressLabel: "Removing the password",
    nameSuffix: "unlocked",
  },
  repair: {
    shortName: "Repair",
    name: "Repair PDF",
    hint: "Recover the pages of a PDF that won’t open",
    keywords:
      "fix, recover, restore, corrupt, damaged, broken, won’t open, incomplete download",
    progressLabel: "Recovering pages",
    nameSuffix: "repaired",
  },
  "web-optimize": {
    shortName: "Web-optimize",
    name: "Optimize for the web",
    hint: "Show page 1 online before the rest has loaded",
    keywords: "linearize, fast web view, website, load faster, stream, publish",
    progressLabel: "Optimizing",
    nameSuffix: "web",
  },
};
