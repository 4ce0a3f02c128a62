import { encodePng } from "../../images/encodePng";
import type { Raster } from "../../messaging/Raster";
import type { EncodedPicture } from "../../structure/DocumentModel";
import { callRasterModule } from "../../worker/remoteClients";
import type { TaskContext } from "../../worker/TaskContext";

const JPEG_QUALITY = 0.9;

export async function encodePicture(
  raster: Raster,
  extension: EncodedPicture["extension"],
  context: TaskContext,
): Promise<EncodedPicture> {
  if (extension === "png") return { extension, bytes: await encodePng(raster) };
  const buffer = await callRasterModule(
    "encodeRaster",
    { raster, format: extension, quality: JPEG_QUALITY },
    context,
  );
  return { extension, bytes: new Uint8Array(buffer) };
}
