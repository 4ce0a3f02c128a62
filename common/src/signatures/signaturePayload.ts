import * as z from "zod";

export const INK_COLORS = { black: "#111827", blue: "#1e3a8a" } as const;

/** A filled shape whose bounds are (0, 0) to (`width`, `height`), with y down. */
const signatureOutlineSchema = z.object({
  /** SVG path data with absolute commands, filled by the nonzero rule. */
  path: z.string().regex(/^M[MLQCZ\d .-]+$/),
  width: z.number().positive(),
  height: z.number().positive(),
});

/** It holds its own outline, so deleting a saved signature cannot break a draft. */
export const signaturePayloadSchema = z.object({
  outline: signatureOutlineSchema,
  color: z.enum(INK_COLORS).default(INK_COLORS.black),
  repeatsOnEveryPage: z.boolean().default(false),
});

export type SignatureOutline = z.infer<typeof signatureOutlineSchema>;
export type SignaturePayload = z.infer<typeof signaturePayloadSchema>;
export type InkColor = SignaturePayload["color"];
