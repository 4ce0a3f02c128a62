import * as z from "zod";
import { rectSchema } from "../geometry/schemas";

/** The fields that every EditOp has beside `type` and `payload`. */
export const editOpBaseSchema = z.object({
  /** Counts from 1. */
  page: z.int().min(1),
  rect: rectSchema,
});
