import { encodeCanvasJpeg } from "../../../images/encodeCanvasJpeg";
import { encodePng } from "../../../images/encodePng";
import type { Raster } from "../../../messaging/Raster";
import type { EncodedPicture } from "../../../structure/DocumentModel";

export async function encodePicture(
  raster: Raster,
  extension: EncodedPicture["extension"],
): Promise<EncodedPicture> {
  return {
    extension,
    bytes: await (extension === "png"
      ? encodePng(raster)
      : encodeCanvasJpeg(raster)),
  };
}
