import { PdfName, PdfStream, type PdfDict } from "@libpdf/core";
import { readJpegSegments, stripJpegMetadata } from "../../images/jpeg";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import {
  decodeStream,
  readArray,
  readFilters,
} from "../../pdf/objects/readObjects";

const JPEG_FILTER = "DCTDecode";
/** EXIF or XMP, IPTC, and a comment. */
const METADATA_MARKERS = [0xe1, 0xed, 0xfe];

/** Some writers wrap the JPEG in ASCII85 or Flate. */
function readJpeg(pdf: ObjectModel, photo: PdfStream): Uint8Array {
  return readFilters(pdf, photo).length > 1
    ? decodeStream(pdf, photo)
    : photo.data;
}

/** A photo keeps its author and its location when it is placed in a PDF. */
export function hasPhotoMetadata(
  pdf: ObjectModel,
  dict: PdfDict,
): dict is PdfStream {
  if (readFilters(pdf, dict).at(-1) !== JPEG_FILTER) return false;
  try {
    return (
      dict instanceof PdfStream &&
      readJpegSegments(readJpeg(pdf, dict)).some(({ marker }) =>
        METADATA_MARKERS.includes(marker),
      )
    );
  } catch {
    return false;
  }
}

export function stripPhotoMetadata(pdf: ObjectModel, photo: PdfStream): void {
  const entries = [...photo];
  const jpegParameters = readArray(pdf, photo.get("DecodeParms")).at(-1);
  photo.setData(stripJpegMetadata(readJpeg(pdf, photo)));
  for (const [key, value] of entries) photo.set(key, value);
  photo.set("Filter", PdfName.of(JPEG_FILTER));
  if (jpegParameters) photo.set("DecodeParms", jpegParameters);
}
