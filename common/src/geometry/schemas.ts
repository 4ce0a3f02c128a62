import * as z from "zod";

/** Beyond any real page, and small enough to be written without an exponent. */
const MAX_COORDINATE = 1e7;

const coordinateSchema = z.number().min(-MAX_COORDINATE).max(MAX_COORDINATE);

const lengthSchema = z.number().min(0).max(MAX_COORDINATE);

export const pointSchema = z.object({
  x: coordinateSchema,
  y: coordinateSchema,
});

export const rectSchema = pointSchema.extend({
  w: lengthSchema,
  h: lengthSchema,
});
