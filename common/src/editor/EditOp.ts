import * as z from "zod";
import { colorSchema } from "../color/colorSchema";
import { BLACK } from "../color/namedColors";
import { formValuePayloadSchema } from "../forms/formValuePayload";
import { pointSchema, rectSchema } from "../geometry/schemas";
import { signaturePayloadSchema } from "../signatures/signaturePayload";
import { FONT_FAMILIES, TEXT_ALIGNMENTS } from "../text/textStyle";
import { editOpBaseSchema } from "./editOpBase";

export const INK_SHAPES = [
  "freehand",
  "line",
  "arrow",
  "rectangle",
  "ellipse",
] as const;
export const HIGHLIGHT_STYLES = [
  "highlight",
  "underline",
  "strikeout",
] as const;
export const CHECK_MARKS = ["tick", "cross", "dot"] as const;

const MAX_FONT_SIZE = 1000;
const MAX_STROKE_WIDTH = 1000;

const strokeWidthSchema = z.number().positive().max(MAX_STROKE_WIDTH);

/** For a position that only the editor's screen uses. */
const optionalRectSchema = rectSchema.default({ x: 0, y: 0, w: 0, h: 0 });
const unplacedOpSchema = z.object({
  page: editOpBaseSchema.shape.page.default(1),
  rect: optionalRectSchema,
});

/** Text starts at the top of `rect` and wraps at its width. Its height does not clip. */
const textOpSchema = editOpBaseSchema.extend({
  type: z.literal("text"),
  payload: z.object({
    text: z.string(),
    fontFamily: z.enum(FONT_FAMILIES).default("sans"),
    fontSize: z.number().positive().max(MAX_FONT_SIZE).default(12),
    bold: z.boolean().default(false),
    italic: z.boolean().default(false),
    color: colorSchema.default(BLACK),
    align: z.enum(TEXT_ALIGNMENTS).default("left"),
    /** On a printed comb, the width of the cell that each character is centred in. */
    cellWidth: rectSchema.shape.w.positive().nullable().default(null),
    /** The comb's cells that already hold a separator, such as a date's slashes. */
    printedCellIndexes: z.array(z.int().min(0)).default([]),
    /** The page's own text in this area is removed. Its background stays. */
    replacedArea: editOpBaseSchema.nullable().default(null),
    /** Whether the editor fits the width of `rect` to the text as it is typed. */
    hasAutoWidth: z.boolean().default(false),
  }),
});

/** The picture fills `rect`, and is then rotated about its centre. */
const imageOpSchema = editOpBaseSchema.extend({
  type: z.literal("image"),
  payload: z.object({
    attachmentName: z.string(),
    /** Clockwise, in degrees. */
    rotation: z.number().default(0),
    opacity: z.number().min(0).max(1).default(1),
  }),
});

/** `points` alone give the position. Shapes span the first and the last point. */
const inkOpSchema = editOpBaseSchema.extend({
  type: z.literal("ink"),
  rect: optionalRectSchema,
  payload: z.object({
    points: z.array(pointSchema).min(1),
    shape: z.enum(INK_SHAPES).default("freehand"),
    color: colorSchema.default(BLACK),
    strokeWidth: strokeWidthSchema.default(2),
  }),
});

/** Marks the freehand `points` if there are any, else `lineRects`, else `rect`. */
const highlightOpSchema = editOpBaseSchema.extend({
  type: z.literal("highlight"),
  payload: z.object({
    style: z.enum(HIGHLIGHT_STYLES).default("highlight"),
    color: colorSchema.default("#ffe94d"),
    lineRects: z.array(rectSchema).default([]),
    points: z.array(pointSchema).default([]),
    strokeWidth: strokeWidthSchema.default(14),
  }),
});

const whiteoutOpSchema = editOpBaseSchema.extend({
  type: z.literal("whiteout"),
  payload: z.object({
    /** Null takes the colour of the surrounding paper. */
    color: colorSchema.nullable().default(null),
  }),
});

const checkOpSchema = editOpBaseSchema.extend({
  type: z.literal("check"),
  payload: z.object({
    mark: z.enum(CHECK_MARKS).default("tick"),
    color: colorSchema.default(BLACK),
  }),
});

const signatureOpSchema = editOpBaseSchema.extend({
  type: z.literal("signature"),
  payload: signaturePayloadSchema,
});

const formValueOpSchema = unplacedOpSchema.extend({
  type: z.literal("formValue"),
  payload: formValuePayloadSchema,
});

/** Draws every field into its page and removes the form. */
const lockFormOpSchema = unplacedOpSchema.extend({
  type: z.literal("lockForm"),
  payload: z.object({}),
});

/** Deletes an annotation of the input file, by its index in the page's /Annots. */
const deleteAnnotationOpSchema = editOpBaseSchema.extend({
  type: z.literal("deleteAnnotation"),
  rect: optionalRectSchema,
  payload: z.object({ annotationIndex: z.int().min(0) }),
});

export const editOpSchema = z.discriminatedUnion("type", [
  textOpSchema,
  imageOpSchema,
  inkOpSchema,
  highlightOpSchema,
  whiteoutOpSchema,
  checkOpSchema,
  signatureOpSchema,
  formValueOpSchema,
  lockFormOpSchema,
  deleteAnnotationOpSchema,
]);

/** One edit, with defaults applied. Later EditOps are drawn over earlier ones. */
export type EditOp = z.infer<typeof editOpSchema>;

export type EditOpOf<Type extends EditOp["type"]> = Extract<
  EditOp,
  { type: Type }
>;

const UNDRAWN_TYPES = ["formValue", "lockForm", "deleteAnnotation"] as const;

/** An EditOp that puts an object of its own on a page. */
export type DrawnOp = Exclude<EditOp, EditOpOf<(typeof UNDRAWN_TYPES)[number]>>;

export function isDrawnOp(editOp: EditOp): editOp is DrawnOp {
  return UNDRAWN_TYPES.every((type) => type !== editOp.type);
}

export function hasFormLock(editOps: readonly EditOp[]): boolean {
  return editOps.some(({ type }) => type === "lockForm");
}

/** Whether saving `editOp` must rewrite the file, so that no revision keeps what it covers. */
export function removesPageContent(editOp: EditOp): boolean {
  return (
    editOp.type === "whiteout" ||
    (editOp.type === "text" && editOp.payload.replacedArea !== null)
  );
}
