import { toFileHandle } from "@sheaf/common/bridge/protocol";
import { getTotalLength } from "@sheaf/common/collections/getTotalLength";
import { getDisplayedSize } from "@sheaf/common/geometry/pageTransform";
import { getPaperSize } from "@sheaf/common/geometry/paperSizes";
import type {
  CompressOptions,
  CompressReport,
} from "@sheaf/common/tools/privacy/compressTool";
import { dropUnusedResources } from "../../pdf/content/dropUnusedResources";
import {
  listUsesByPage,
  type ResourceUse,
} from "../../pdf/content/ResourceWalker";
import type { ObjectModel } from "../../pdf/objects/ObjectModel";
import { openPdfObjects } from "../../pdf/objects/openPdfObjects";
import { serializeRewrite } from "../../pdf/objects/serializeRewrite";
import type { OperationInputs } from "../../worker/bindings";
import type { OperationContext } from "../../worker/OperationContext";
import { writeChunks } from "../../worker/writeChunks";
import { compactStreams } from "./compactStreams";
import { dropAuthoringData } from "./dropAuthoringData";
import {
  LEVEL_SETTINGS,
  TARGET_SIZE_STEPS,
  type ImageSettings,
} from "./imageSettings";
import { listImages } from "./listImages";
import { mergeDuplicates } from "./mergeDuplicates";
import { recompressImages } from "./recompressImages";

/** A smaller saving would be displayed as 0%. */
const MAX_SIZE_RATIO = 0.995;
const A4_LONG_SIDE = getPaperSize("a4").height;
const MAX_PASS_COUNT = Math.ceil(Math.log2(TARGET_SIZE_STEPS.length + 1));

interface Compression {
  pdf: ObjectModel;
  usesByPage: ResourceUse[][];
  context: OperationContext;
}

interface SerializedFile {
  chunks: Uint8Array[];
  sizeBytes: number;
}

function serializeFile(pdf: ObjectModel): SerializedFile {
  const options = { forcesObjectStreams: true };
  const chunks = [...serializeRewrite(pdf, options)];
  return { chunks, sizeBytes: getTotalLength(chunks) };
}

/** Applies the steps that change no pixel, and returns what each page draws. */
async function compressStructure(pdf: ObjectModel): Promise<ResourceUse[][]> {
  mergeDuplicates(pdf);
  const usesByPage = listUsesByPage(pdf);
  const uses = usesByPage.flat();
  dropUnusedResources(pdf, uses);
  dropAuthoringData(pdf, new Set(uses.map(({ resource }) => resource)));
  await compactStreams(pdf);
  return usesByPage;
}

async function compressToLevel(
  { pdf, usesByPage, context }: Compression,
  settings: ImageSettings,
): Promise<SerializedFile> {
  const images = listImages(pdf, usesByPage, ({ userUnit }) => userUnit);
  await recompressImages(pdf, images, settings, {
    context,
    onPage: (pageIndex) => context.reportProgress(pageIndex, usesByPage.length),
  });
  return serializeFile(pdf);
}

/** Returns the best step that fits `targetBytes`, or the smallest step if none does. */
async function compressToSize(
  { pdf, usesByPage, context }: Compression,
  targetBytes: number,
): Promise<SerializedFile> {
  // A page made from a photo is often a metre long, at 72 dpi; it is treated as A4.
  const images = listImages(pdf, usesByPage, (geometry) => {
    const { width, height } = getDisplayedSize(geometry);
    return (
      geometry.userUnit * Math.min(1, A4_LONG_SIDE / Math.max(width, height))
    );
  });
  let file = serializeFile(pdf);
  if (file.sizeBytes <= targetBytes || images.length === 0) return file;

  const pageCount = usesByPage.length;
  let bestFit: SerializedFile | undefined;
  let [low, high] = [0, TARGET_SIZE_STEPS.length - 1];
  for (let pass = 0; low <= high; pass++) {
    const step = Math.floor((low + high) / 2);
    await recompressImages(pdf, images, TARGET_SIZE_STEPS[step]!, {
      context,
      onPage: (pageIndex) =>
        context.reportProgress(
          Math.floor((pass * pageCount + pageIndex) / MAX_PASS_COUNT),
          pageCount,
        ),
    });
    file = serializeFile(pdf);
    if (file.sizeBytes > targetBytes) low = step + 1;
    else [bestFit, high] = [file, step - 1];
  }
  return bestFit ?? file;
}

export async function compressFile(
  [input]: OperationInputs,
  { level, targetBytes }: CompressOptions,
  context: OperationContext,
): Promise<CompressReport> {
  const pdf = await openPdfObjects(input, context);
  const compression = {
    pdf,
    usesByPage: await compressStructure(pdf),
    context,
  };
  const { chunks, sizeBytes } =
    level === "targetSize"
      ? await compressToSize(compression, targetBytes)
      : await compressToLevel(compression, LEVEL_SETTINGS[level]);

  const reachesTarget =
    level === "targetSize" &&
    sizeBytes <= targetBytes &&
    targetBytes < input.sizeBytes;
  const isSmaller =
    reachesTarget || sizeBytes <= MAX_SIZE_RATIO * input.sizeBytes;
  const original = toFileHandle(input);
  const file = isSmaller
    ? await writeChunks(chunks, "pdf", context)
    : await context.callHost("copyFile", { file: original, extension: "pdf" });
  context.addOutput(file, { extension: "pdf", pageCount: pdf.getPageCount() });
  return {
    isSmaller,
    targetBytes: level === "targetSize" ? targetBytes : null,
  };
}
