import { PdfDict, PdfStream, type PDFImage } from "@libpdf/core";
import { ToolError, toToolError } from "@sheaf/common/errors/ToolError";
import type { InputInfo } from "@sheaf/common/model/files";
import type { PhotoOptions } from "@sheaf/common/tools/toPdf/photoTools";
import { layoutPhotoPage } from "@sheaf/common/toPdf/layoutPhotoPage";
import { strToU8 } from "fflate";
import { mapWithLookahead } from "../../../concurrency/mapWithLookahead";
import { embedImage } from "../../../images/embedImage";
import { loadImage, type EncodedImage } from "../../../images/loadImage";
import { transformOperators } from "../../../pdf/writing/operators";
import type { OperationContext } from "../../../worker/OperationContext";
import { StreamingPdfWriter } from "../StreamingPdfWriter";

type PhotoLoader = (
  input: InputInfo,
  inputIndex: number,
) => Promise<EncodedImage>;

/** Among many photos, the user needs to know which one to remove. */
function addFileName(error: ToolError, fileName: string): ToolError {
  const { code, message, details } = error;
  return code === "IMAGE_TOO_LARGE" || code === "IMAGE_UNREADABLE"
    ? new ToolError(`NAMED_${code}`, message, { ...details, fileName })
    : error;
}

function addPhotoPage(
  writer: StreamingPdfWriter,
  photos: readonly PDFImage[],
  options: PhotoOptions,
): Promise<void> {
  const layout = layoutPhotoPage(photos, options);
  const content = layout.photoRects.map(({ x, y, w, h }, index) =>
    transformOperators(
      [w, 0, 0, h, x, layout.height - y - h],
      `/Photo${index} Do\n`,
    ),
  );
  return writer.addPage(layout, {
    Contents: writer.register(new PdfStream([], strToU8(content.join("")))),
    Resources: PdfDict.of({
      XObject: new PdfDict(
        photos.map(({ ref }, index) => [`Photo${index}`, ref]),
      ),
    }),
  });
}

/** Holds only the few photos that are being read or written at one time. */
export async function writePhotoPages(
  inputs: readonly InputInfo[],
  options: PhotoOptions,
  context: OperationContext,
  loadPhoto: PhotoLoader = (input) => loadImage(input, context),
): Promise<void> {
  const writer = new StreamingPdfWriter(context);
  const photos = mapWithLookahead(inputs, async (input, inputIndex) => {
    try {
      return await embedImage(
        writer,
        await loadPhoto(input, inputIndex),
        context,
      );
    } catch (error) {
      throw addFileName(toToolError(error), input.name);
    }
  });

  const pagePhotos: PDFImage[] = [];
  let photoCount = 0;
  for await (const photo of photos) {
    context.reportProgress(photoCount++, inputs.length);
    pagePhotos.push(photo);
    if (
      pagePhotos.length === options.photosPerPage ||
      photoCount === inputs.length
    )
      await addPhotoPage(writer, pagePhotos.splice(0), options);
  }
  await writer.finishOutput();
}
