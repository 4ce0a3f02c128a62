import * as z from "zod";
import { IMAGE_MIME_TYPES } from "../../images/imageTypes";
import { defineTool } from "../ToolDefinition";
import {
  ORIENTATION_FIELD,
  orientationSchema,
  PAGE_SIZE_CHOICES,
  PAGE_SIZE_FIELD,
} from "./pageOptions";

export const PHOTOS_WORKER = "photosToPdf";
export const MAX_PHOTO_COUNT = 200;

const MARGIN_CHOICES = ["none", "small", "large"] as const;
const PHOTOS_PER_PAGE_CHOICES = [1, 2, 4] as const;

const optionsSchema = z.object({
  pageSize: z.enum(PAGE_SIZE_CHOICES).default("a4"),
  orientation: orientationSchema,
  margin: z.enum(MARGIN_CHOICES).default("small"),
  photosPerPage: z.literal(PHOTOS_PER_PAGE_CHOICES).default(1),
});

export type PhotoOptions = z.infer<typeof optionsSchema>;

/** The four tools differ only in name: each takes any mix of pictures. */
export const photoTools = (
  ["jpg-to-pdf", "png-to-pdf", "webp-to-pdf", "heic-to-pdf"] as const
).map((id) =>
  defineTool({
    id,
    workerName: PHOTOS_WORKER,
    inputTypes: IMAGE_MIME_TYPES,
    maxInputs: MAX_PHOTO_COUNT,
    optionsSchema,
    fields: [
      {
        name: "photosPerPage",
        kind: "segments",
        values: PHOTOS_PER_PAGE_CHOICES,
      },
      PAGE_SIZE_FIELD,
      { ...ORIENTATION_FIELD, isVisible: ({ pageSize }) => pageSize !== "fit" },
      { name: "margin", kind: "segments", values: MARGIN_CHOICES },
    ],
  }),
);
