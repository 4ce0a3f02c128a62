import { PdfArray, PdfName, PdfStream, type PdfDict } from "@libpdf/core";
import {
  toBoxRect,
  type PageGeometry,
} from "@sheaf/common/geometry/pageTransform";
import type { Size } from "@sheaf/common/geometry/types";
import { getChild, isImage } from "../../pdf/content/objectGraph";
import type { ResourceUse } from "../../pdf/content/ResourceWalker";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import {
  getResolver,
  readArray,
  resolveObject,
} from "../../pdf/objects/readObjects";
import { readPageGeometry } from "../../pdf/objects/readPageGeometry";

/** A smaller image cannot save more than a JPEG's headers cost. */
const MIN_IMAGE_BYTES = 1500;
const MIN_SCAN_COVERAGE = 0.9;
const A5_LONG_SIDE = 595;

export type ImageKind = "color" | "cmyk" | "softMask" | "bilevel";

export interface DrawnImage {
  /** The document's object, which compression modifies. */
  stream: PdfStream;
  original: PdfStream;
  kind: ImageKind;
  pixelSize: Size;
  /** In points: the largest extent of each side wherever it is drawn. Infinite if unknown. */
  drawnSize: Size;
  /** The first page that draws it. */
  pageIndex: number;
}

function readNumber(pdf: ObjectModel, dict: PdfDict, key: string): number {
  return dict.getNumber(key, getResolver(pdf))?.value ?? 0;
}

/** Transparency that depends on exact sample values would not survive JPEG. */
function needsExactSamples(pdf: ObjectModel, image: PdfDict): boolean {
  return (
    resolveObject(pdf, image.get("Mask")) instanceof PdfArray ||
    readNumber(pdf, image, "SMaskInData") > 0 ||
    (getChild(pdf, image, "SMask") ?? image).has("Matte")
  );
}

/** Each reader converts these samples to RGB differently, so they must stay CMYK. */
function isDeviceCmyk(pdf: ObjectModel, image: PdfDict): boolean {
  const colorSpace = resolveObject(pdf, image.get("ColorSpace"));
  const [family, base] = readArray(pdf, colorSpace);
  const sampleSpace = family === PdfName.of("Indexed") ? base : colorSpace;
  return sampleSpace?.type === "name" && sampleSpace.value === "DeviceCMYK";
}

function getKind(
  pdf: ObjectModel,
  { resource, category }: ResourceUse,
): ImageKind {
  const isStencil = resource.getBool("ImageMask", getResolver(pdf))?.value;
  if (isStencil || readNumber(pdf, resource, "BitsPerComponent") === 1)
    return "bilevel";
  if (!category) return "softMask";
  return isDeviceCmyk(pdf, resource) ? "cmyk" : "color";
}

/** Scanners sometimes declare a page the size of a card, whose text 72 dpi would destroy. */
function getScanScale({ width, height }: Size, geometry: PageGeometry): number {
  const { w, h } = toBoxRect(geometry.cropBox);
  const fillsPage = width * height >= MIN_SCAN_COVERAGE * w * h;
  return fillsPage ? A5_LONG_SIDE / Math.max(w, h) : 0;
}

function getDrawnSize(
  { matrix: [a, b, c, d], container }: ResourceUse,
  geometry: PageGeometry,
  pointsPerUnit: number,
): Size {
  if (container?.kind === "glyph" || container?.kind === "appearance")
    return { width: Infinity, height: Infinity };
  const [width, height] = [Math.hypot(a, b), Math.hypot(c, d)];
  const scale = Math.max(
    pointsPerUnit,
    getScanScale({ width, height }, geometry),
  );
  return { width: width * scale, height: height * scale };
}

/** Returns each image that can be recompressed once, however often it is drawn. */
export function listImages(
  pdf: ObjectModel,
  usesByPage: readonly ResourceUse[][],
  getPointsPerUnit: (geometry: PageGeometry) => number,
): DrawnImage[] {
  const images = new Map<PdfStream, DrawnImage>();
  for (const [pageIndex, uses] of usesByPage.entries()) {
    const geometry = readPageGeometry(pdf, pdf.getPage(pageIndex)!.dict);
    for (const use of uses) {
      const stream = use.resource;
      if (!(stream instanceof PdfStream) || !isImage(pdf, stream)) continue;
      const { width, height } = getDrawnSize(
        use,
        geometry,
        getPointsPerUnit(geometry),
      );
      const image = images.get(stream) ?? {
        stream,
        original: new PdfStream(stream, stream.data),
        kind: getKind(pdf, use),
        pixelSize: {
          width: readNumber(pdf, stream, "Width"),
          height: readNumber(pdf, stream, "Height"),
        },
        drawnSize: { width, height },
        pageIndex,
      };
      image.drawnSize.width = Math.max(image.drawnSize.width, width);
      image.drawnSize.height = Math.max(image.drawnSize.height, height);
      images.set(stream, image);
    }
  }
  return [...images.values()].filter(
    ({ stream }) =>
      stream.data.length >= MIN_IMAGE_BYTES && !needsExactSamples(pdf, stream),
  );
}
