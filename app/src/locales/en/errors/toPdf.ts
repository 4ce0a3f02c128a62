export const toPdfErrors = {
  IMAGE_TOO_LARGE: "This picture is larger than {{maximum}} megapixels.",
  IMAGE_UNREADABLE:
    "This picture is damaged, or this device can't read its format.",
  NAMED_IMAGE_TOO_LARGE:
    "“{{fileName}}” is larger than {{maximum}} megapixels. Remove it and try again.",
  NAMED_IMAGE_UNREADABLE:
    "“{{fileName}}” is damaged, or this device can't read its format. Remove it and try again.",
  PRINT_FAILED:
    "Your device couldn't lay out these pages. Close other apps and try again.",
  NOTHING_TO_PRINT: "This file has nothing to put on a page.",
  TEXT_ENCODING_UNSUPPORTED:
    "This file isn't saved as UTF-8, so some letters would come out wrong. Save it again with UTF-8 encoding (in Excel, “CSV UTF-8”).",
  TEXT_FILE_TOO_LARGE:
    "This file is larger than {{maximum}} MB, which is too much text to lay out. Split it and convert each part.",
  TOO_MANY_LINES:
    "This file comes to more than {{maximum, number}} lines. Split it and convert each part.",
  JSON_MALFORMED: "This isn't valid JSON. Check line {{line}}.",
  CSV_MALFORMED:
    "A quotation mark on line {{line}} isn't closed properly, so the columns can't be told apart.",
  SVG_MALFORMED: "This SVG is damaged or incomplete.",
  LEGACY_OFFICE_FILE:
    "This is an older Office file (.doc or .xls), which can't be converted on this device. Any File to PDF can convert it online.",
  OFFICE_FILE_ENCRYPTED:
    "This file has a password. Remove it in Word or Excel, then try again.",
  OFFICE_FILE_TOO_LARGE:
    "This file holds too much to convert on a phone. Split it and convert each part.",
  OFFICE_FILE_UNREADABLE:
    "This file is damaged, or uses something that can't be converted on this device. Any File to PDF may manage it online.",
};
