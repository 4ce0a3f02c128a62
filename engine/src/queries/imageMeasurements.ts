import { getSizeInPoints } from "@sheaf/common/images/captions";
import {
  estimateCompressedSizeQuery,
  layoutCaptionsQuery,
  measureWatermarkQuery,
  readImageMetadataQuery,
} from "@sheaf/common/queries/imageToolQueries";
import { createSizeEstimator } from "../operations/images/compressRaster";
import {
  decodeAtFullSize,
  getOutputFormat,
} from "../operations/images/imageFiles";
import { layoutCaption } from "../operations/images/marks/captions";
import { measureWatermark } from "../operations/images/marks/watermark";
import { readImageMetadata } from "../operations/images/readImageMetadata";
import { getTextPath } from "../text/textOutline";
import { bindQuery } from "../worker/bindings";
import { cachePerFile } from "../worker/fileCache";
import { getImage } from "./imagePreviews";

const getSizeEstimator = cachePerFile(async (file, context) => {
  const image = await getImage(file, context);
  return createSizeEstimator(
    await decodeAtFullSize(image, context),
    getOutputFormat(image),
  );
});

export const imageMeasurements = {
  ...bindQuery(
    estimateCompressedSizeQuery,
    async (file, { quality }, context) => {
      const { bytes } = await getImage(file, context);
      const estimateSize = await getSizeEstimator(file, context);
      return Math.min(
        Math.round(await estimateSize(quality, context)),
        bytes.length,
        file.sizeBytes,
      );
    },
  ),

  ...bindQuery(layoutCaptionsQuery, async (file, captions, context) => {
    const image = await getImage(file, context);
    return Promise.all(
      captions.map(async (caption) => {
        const layout = await layoutCaption(caption, image);
        const { lines, ...metrics } = layout;
        return { ...metrics, path: getTextPath(layout) };
      }),
    );
  }),

  ...bindQuery(
    measureWatermarkQuery,
    async (file, options, context, attachments) => {
      const pictureSize = getSizeInPoints(await getImage(file, context));
      const rect = await measureWatermark(pictureSize, {
        options,
        attachments,
        context,
      });
      return { rect, widthAtFullSize: rect.w / options.size };
    },
  ),

  ...bindQuery(readImageMetadataQuery, async (file, _params, context) =>
    readImageMetadata(file, await getImage(file, context), context),
  ),
};
