import { MAX_PAGE_IMAGE_PIXELS } from "@sheaf/common/limits";
import { renderImageQuery } from "@sheaf/common/queries/imageQueries";
import { decodeImage } from "../images/decodeImage";
import { isOpaquePhoto, loadImage } from "../images/loadImage";
import { bindQuery } from "../worker/bindings";
import { callRasterModule } from "../worker/remoteClients";

export const imageQueries = bindQuery(
  renderImageQuery,
  async (file, { maxSidePixels }, context) => {
    const image = await loadImage(file, context);
    const raster = await decodeImage(
      image,
      { maxSidePixels, maxPixelCount: MAX_PAGE_IMAGE_PIXELS },
      context,
    );
    const preview = await callRasterModule(
      "writePreview",
      { raster, format: isOpaquePhoto(image) ? "jpg" : "png" },
      context,
    );
    return {
      ...preview,
      sourceSize: { width: image.width, height: image.height },
    };
  },
);
