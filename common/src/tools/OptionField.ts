import type { InputInfo } from "../model/files";

interface FieldBase<Options> {
  /** The option that the field edits, and the key of its strings. */
  name: string;
  isVisible?(options: Options, inputs: readonly InputInfo[]): boolean;
}

export interface ChoiceControl {
  /** A radio list with descriptions, wrapping chips, or a segmented control. */
  kind: "radio" | "chips" | "segments";
  values: readonly (string | number)[];
  isValueDisabled?(
    value: string | number,
    inputs: readonly InputInfo[],
  ): boolean;
}

export interface SliderControl {
  kind: "slider";
  min: number;
  max: number;
  step: number;
  /** `fraction` displays 0.25 as 25%. */
  unit: "fraction" | "points" | "pixels" | "degrees" | "none";
}

export interface ColorControl {
  kind: "color";
  presets: readonly string[];
}

interface PlainControl {
  kind:
    | "text"
    | "password"
    | "pageRanges"
    | "integer"
    | "decimal"
    | "byteSize"
    | "switch";
}

/** One control of the generic options form. */
export type OptionField<Options> = FieldBase<Options> &
  (ChoiceControl | SliderControl | ColorControl | PlainControl);
