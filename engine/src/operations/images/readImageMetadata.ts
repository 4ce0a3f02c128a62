import { MIME_TYPES } from "@sheaf/common/mimeTypes";
import type { InputInfo } from "@sheaf/common/model/files";
import type { ImageMetadata } from "@sheaf/common/queries/imageToolQueries";
import exifr from "exifr";
import * as z from "zod";
import type { EncodedImage } from "../../images/loadImage";
import { findWebpExif } from "../../images/webp";
import type { TaskContext } from "../../worker/TaskContext";
import { getStrippedFile } from "./imageFiles";

/** Followed by either byte order mark of TIFF. */
const EXIF_PREFIX = /Exif\0\0(?=MM|II)/;

const textSchema = z.string().trim().min(1).nullable().catch(null);
const coordinateSchema = z.number().nullable().catch(null);
/** A camera whose clock is not set writes zeros, which exifr reads as a day in 1899. */
const MIN_DATE = new Date(1900, 0, 1);
const dateSchema = z
  .union([z.date(), z.string().pipe(z.coerce.date())])
  .pipe(z.date().min(MIN_DATE))
  .nullable()
  .catch(null);

/** Cameras write any type into any tag, so each one falls back to null. */
const tagsSchema = z.object({
  latitude: coordinateSchema,
  longitude: coordinateSchema,
  Make: textSchema,
  Model: textSchema,
  DateTimeOriginal: dateSchema,
  CreateDate: dateSchema,
  ModifyDate: dateSchema,
  Artist: textSchema,
  creator: textSchema,
});

type Tags = z.infer<typeof tagsSchema>;

/** exifr reads neither WEBP nor a HEIC that lists as many brands as those of iOS 18. */
function findTagSource(
  bytes: Uint8Array,
  mimeType: string,
): Uint8Array | undefined {
  if (mimeType === MIME_TYPES.webp) return findWebpExif(bytes)?.slice();
  if (mimeType !== MIME_TYPES.heic) return bytes;
  const match = EXIF_PREFIX.exec(new TextDecoder("latin1").decode(bytes));
  return match ? bytes.slice(match.index + match[0].length) : bytes;
}

async function readTags(bytes: Uint8Array, mimeType: string): Promise<Tags> {
  const source = findTagSource(bytes, mimeType);
  // Tags that cannot be parsed are removed all the same.
  const tags: unknown =
    source && (await exifr.parse(source, { xmp: true }).catch(() => undefined));
  return tagsSchema.parse(tags ?? {});
}

/** A camera without a GPS fix writes zero for both coordinates. */
function getLocation({ latitude, longitude }: Tags): ImageMetadata["location"] {
  if (latitude === null || longitude === null) return null;
  return latitude === 0 && longitude === 0 ? null : { latitude, longitude };
}

/** Some makers repeat their name in the model: "Canon", "Canon EOS R6". */
function formatDevice({ Make: make, Model: model }: Tags): string | null {
  if (!make || !model) return model ?? make;
  const [brand = ""] = make.toLowerCase().split(" ");
  return model.toLowerCase().startsWith(brand) ? model : `${make} ${model}`;
}

export async function readImageMetadata(
  file: InputInfo,
  image: EncodedImage,
  context: TaskContext,
): Promise<ImageMetadata> {
  const tags = await readTags(await context.readFile(file), file.mimeType);
  const stripped = await getStrippedFile(image, context);
  return {
    location: getLocation(tags),
    device: formatDevice(tags),
    date:
      (
        tags.DateTimeOriginal ??
        tags.CreateDate ??
        tags.ModifyDate
      )?.toISOString() ?? null,
    author: tags.Artist ?? tags.creator,
    hasMetadata: stripped.bytes.length !== file.sizeBytes,
  };
}
