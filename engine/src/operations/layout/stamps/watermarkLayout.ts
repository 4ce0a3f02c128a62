import { PdfDict, PdfName, PdfNumber, type PdfRef } from "@libpdf/core";
import { getDisplayedSize } from "@sheaf/common/geometry/pageTransform";
import type { Size } from "@sheaf/common/geometry/types";
import { createUuid } from "@sheaf/common/model/createUuid";
import {
  watermarkTool,
  type WatermarkOptions,
} from "@sheaf/common/tools/layout/stampTools";
import { embedImage } from "../../../images/embedImage";
import { loadImage } from "../../../images/loadImage";
import { createFormXObject } from "../../../pdf/objects/createFormXObject";
import {
  formatFillColor,
  transformOperators,
} from "../../../pdf/writing/operators";
import { PdfTextWriter } from "../../../pdf/writing/PdfTextWriter";
import { cachePerFile } from "../../../worker/fileCache";
import {
  getSelectedPages,
  type LayoutRequest,
  type PageLayout,
} from "../PageLayout";
import { getWatermarkFile } from "./getWatermarkFile";
import { layoutWatermarkText } from "./layoutWatermarkText";
import { placeWatermark } from "./placeWatermark";
import { StampWriter } from "./StampWriter";

const RESOURCE_ID_LENGTH = 8;

type WatermarkRequest = LayoutRequest<WatermarkOptions>;

/** What is repeated, in a box whose origin is its top-left corner. */
interface Mark extends Size {
  operators: string;
  resources: PdfDict;
}

const getImage = cachePerFile(loadImage);

async function createTextMark({
  pdf,
  options,
}: WatermarkRequest): Promise<Mark> {
  const layout = await layoutWatermarkText(options);
  const textWriter = new PdfTextWriter(pdf);
  const operators =
    formatFillColor(options.color) + textWriter.writeText(layout);
  textWriter.embedFonts();
  const resources = PdfDict.of({ Font: PdfDict.of(textWriter.fontResources) });
  return { width: layout.width, height: layout.height, operators, resources };
}

async function createImageMark({
  pdf,
  options,
  attachments,
  context,
}: WatermarkRequest): Promise<Mark> {
  const file = getWatermarkFile(attachments, options.imageName);
  const { ref, width, height } = await embedImage(
    pdf,
    await getImage(file, context),
    context,
  );
  return {
    width,
    height,
    operators: transformOperators(
      [width, 0, 0, -height, 0, height],
      "/Image Do\n",
    ),
    resources: PdfDict.of({ XObject: PdfDict.of({ Image: ref }) }),
  };
}

function registerPageForm(
  { pdf, options }: WatermarkRequest,
  mark: Mark,
  pageSize: Size,
): PdfRef {
  const copies = placeWatermark(mark, pageSize, options).map((matrix) =>
    transformOperators(matrix, mark.operators),
  );
  return pdf.register(
    createFormXObject(
      copies.join(""),
      [0, 0, pageSize.width, pageSize.height],
      {
        Resources: mark.resources,
        // As a group, joined letters do not darken where they overlap.
        Group: PdfDict.of({ S: PdfName.of("Transparency") }),
      },
    ),
  );
}

export const watermarkLayout: PageLayout<WatermarkOptions> = {
  tool: watermarkTool,
  async applyLayout(request) {
    const { pdf, options } = request;
    const mark = await (options.kind === "text"
      ? createTextMark(request)
      : createImageMark(request));
    const opacity = PdfNumber.of(options.opacity);
    const opacityState = pdf.register(PdfDict.of({ ca: opacity, CA: opacity }));
    const name = `W${createUuid().slice(0, RESOURCE_ID_LENGTH)}`;
    const stampWriter = new StampWriter(request);
    const formByPageSize = new Map<string, PdfRef>();

    const pages = getSelectedPages(request);
    await stampWriter.preparePages(pages);
    for (const page of pages) {
      const pageSize = getDisplayedSize(page.geometry);
      const key = JSON.stringify(pageSize);
      const form =
        formByPageSize.get(key) ?? registerPageForm(request, mark, pageSize);
      formByPageSize.set(key, form);
      // Pages of different sizes can share one Resources dictionary.
      const formName = `${name}_${form.objectNumber}`;
      stampWriter.writeStamps(
        page,
        [
          {
            artifactType: "Watermark",
            operators: `/${name} gs /${formName} Do\n`,
          },
        ],
        [
          ["ExtGState", { [name]: opacityState }],
          ["XObject", { [formName]: form }],
        ],
      );
    }
  },
};
