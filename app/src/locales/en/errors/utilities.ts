export const utilityErrors = {
  QR_TEXT_EMPTY: { message: "Enter some text or a link." },
  QR_TEXT_TOO_LONG: {
    message: "This is too long for a QR code. Shorten it, or use a link.",
  },
  QR_COLOR_TOO_LIGHT: {
    message: "Cameras can’t scan a colour this light. Choose a darker one.",
  },
  CONSENT_REQUIRED: {
    message: "Agree to send the file before you run this tool.",
  },
  ALREADY_PDF: {
    title: "This is already a PDF",
    message: "This file is already a PDF, so it needs no conversion.",
  },
  NO_CONNECTION: {
    title: "No connection",
    message:
      "This tool needs the internet. Check your connection and try again.",
  },
  REMOTE_TIMEOUT: {
    title: "This took too long",
    message:
      "The conversion didn’t finish in time. Try again on a faster connection, or with a smaller file.",
  },
  REMOTE_UNSUPPORTED_TYPE: {
    title: "This format can’t be converted",
    message:
      "The service takes documents, spreadsheets, slides, pictures and UTF-8 text.",
  },
  REMOTE_CONVERSION_FAILED: {
    title: "Couldn’t convert this file",
    message:
      "It is damaged or has a password. Save a new copy without one and try again.",
  },
  REMOTE_INVALID_REPLY: {
    title: "No PDF came back",
    message: "If you’re on public Wi-Fi, sign in to the network and try again.",
  },
  DNS_FAILED: {
    title: "The lookup failed",
    message: "The domain’s name servers didn’t answer. Try again in a moment.",
  },
  RATE_LIMITED: {
    title: "Too many requests",
    message: "Wait a minute and try again.",
  },
  SERVER_BUSY: {
    title: "The service is busy",
    message: "Try again in a moment.",
  },
  SERVER_ERROR: {
    title: "The service has a problem",
    message: "Try again later.",
  },
  INVALID_REQUEST: { message: "The connection dropped partway. Try again." },
  SERVER_NOT_CONFIGURED: {
    title: "Online tools aren’t set up",
    message: "This copy of Sheaf has no server. Every other tool still works.",
  },
};
