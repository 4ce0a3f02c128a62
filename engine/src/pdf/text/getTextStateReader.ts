import type { Ptr } from "@embedpdf/engine-runtime";
import { memoize } from "../../memoization/memoize";
import { readColor } from "../objectStyles";
import type { TextPage } from "./TextPage";

/** How a text object is drawn. */
export interface TextState {
  object: Ptr;
  font: Ptr;
  renderMode: number;
  /** Red, green, blue and alpha. */
  channels: number[];
}

/** Returns a function from a character index to the state of its object, which it reads once. */
export const getTextStateReader = memoize(({ runtime, pointer }: TextPage) => {
  const { fn } = runtime;
  const statesByObject = new Map<Ptr, TextState>();
  const statesByIndex = new Map<number, TextState>();

  function readState(characterIndex: number): TextState {
    const object = fn.FPDFText_GetTextObject(pointer, characterIndex);
    const state = statesByObject.get(object) ?? {
      object,
      font: fn.FPDFTextObj_GetFont(object),
      renderMode: fn.FPDFTextObj_GetTextRenderMode(object),
      channels: readColor(runtime, object, "FPDFPageObj_GetFillColor"),
    };
    statesByObject.set(object, state);
    statesByIndex.set(characterIndex, state);
    return state;
  }

  return (characterIndex: number): TextState =>
    statesByIndex.get(characterIndex) ?? readState(characterIndex);
});
