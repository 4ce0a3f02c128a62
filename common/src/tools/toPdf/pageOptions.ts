import * as z from "zod";
import { ORIENTATION_CHOICES } from "../../geometry/paperSizes";

export const PAPER_CHOICES = ["a4", "letter", "legal"] as const;

/** `fit` gives each page the shape of its content. */
export const PAGE_SIZE_CHOICES = [...PAPER_CHOICES, "fit"] as const;

export const paperSchema = z.enum(PAPER_CHOICES).default("a4");

export const orientationSchema = z.enum(ORIENTATION_CHOICES).default("auto");

export const PAPER_FIELD = {
  name: "pageSize",
  kind: "chips",
  values: PAPER_CHOICES,
} as const;

export const PAGE_SIZE_FIELD = { ...PAPER_FIELD, values: PAGE_SIZE_CHOICES };

export const ORIENTATION_FIELD = {
  name: "orientation",
  kind: "segments",
  values: ORIENTATION_CHOICES,
} as const;
