import {
  editOpSchema,
  isDrawnOp,
  type DrawnOp,
  type EditOp,
  type EditOpOf,
} from "@sheaf/common/editor/EditOp";
import type { ShapeOp } from "@sheaf/common/editor/shapes";
import { createUuid } from "@sheaf/common/model/createUuid";
import type * as z from "zod";

export type ObjectType = EditOp["type"];

/** An EditOp with the identity that selection and undo need. A Job ignores `id`. */
export type EditorObject<Type extends ObjectType = ObjectType> =
  EditOpOf<Type> & { id: string };

/** An object that the user sees and can select. */
export type DrawnObject = EditorObject<DrawnOp["type"]>;

type PayloadOf<Type extends ObjectType> = EditOpOf<Type>["payload"];

/** Applies the schema's defaults to the payload. */
export function createObject<Type extends ObjectType>(
  editOp: z.input<typeof editOpSchema> & { type: Type },
): EditorObject<Type> {
  return {
    ...(editOpSchema.parse(editOp) as EditOpOf<Type>),
    id: createUuid(),
  };
}

export function withPayload<Type extends ObjectType>(
  object: EditorObject<Type>,
  changes: Partial<PayloadOf<Type>>,
): EditorObject<Type> {
  "worklet";
  return { ...object, payload: { ...object.payload, ...changes } };
}

export function isShape(editOp: EditOp): editOp is ShapeOp {
  "worklet";
  return ["ink", "highlight", "whiteout", "check"].includes(editOp.type);
}

export function isDrawnOnPage(
  object: EditorObject,
  pageIndex: number,
): object is DrawnObject {
  return object.page === pageIndex + 1 && isDrawnOp(object);
}
