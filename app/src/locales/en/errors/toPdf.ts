export const toPdfErrors = {
  IMAGE_TOO_LARGE: {
    title: "Picture too large",
    message:
      "This picture has more than {{maximum}} megapixels. Choose a smaller one.",
  },
  IMAGE_UNREADABLE: {
    title: "Can’t read this picture",
    message: "It is damaged, or this device can’t read its format.",
  },
  NAMED_IMAGE_TOO_LARGE: {
    title: "A picture is too large",
    message:
      "“{{fileName}}” has more than {{maximum}} megapixels. Go back and remove it.",
  },
  NAMED_IMAGE_UNREADABLE: {
    title: "Can’t read a picture",
    message:
      "“{{fileName}}” is damaged, or this device can’t read its format. Go back and remove it.",
  },
  PRINT_FAILED: {
    title: "Couldn’t lay out the pages",
    message: "Close other apps to free some memory, then try again.",
  },
  NOTHING_TO_PRINT: {
    title: "Nothing to convert",
    message: "This file has nothing to put on a page.",
  },
  TEXT_ENCODING_UNSUPPORTED: {
    title: "Can’t read this text",
    message:
      "The file isn’t saved as UTF-8, so some letters would come out wrong. Save it again with UTF-8 encoding (in Excel, “CSV UTF-8”).",
  },
  TEXT_FILE_TOO_LARGE: {
    title: "Too much text",
    message:
      "This tool takes files of up to {{maximum}} MB. Split the file and convert each part.",
  },
  TOO_MANY_LINES: {
    title: "Too much text",
    message:
      "This file comes to more than {{maximum, number}} lines. Split it and convert each part.",
  },
  JSON_MALFORMED: {
    title: "This isn’t valid JSON",
    message:
      "Something is missing or out of place on line {{line}}. Text to PDF can convert the file as it is.",
  },
  CSV_MALFORMED: {
    title: "Can’t tell the columns apart",
    message: "A quotation mark on line {{line}} isn’t closed properly.",
  },
  SVG_MALFORMED: {
    title: "Can’t read this drawing",
    message: "The SVG is damaged or incomplete. Export or download it again.",
  },
  OFFICE_FILE_ENCRYPTED: {
    title: "This file has a password",
    message:
      "Remove the password in Word or Excel, then choose the file again.",
  },
  OFFICE_FILE_TOO_LARGE: {
    title: "Too much content",
    message:
      "This file holds more than a phone can lay out. Split it and convert each part.",
  },
  OFFICE_FILE_UNREADABLE: {
    title: "Can’t convert this file here",
    message:
      "It is damaged, or in a form that Sheaf can’t read on this device. Converting it online may work.",
  },
};
