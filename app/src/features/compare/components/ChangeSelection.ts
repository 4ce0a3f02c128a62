import type { Change, Versions } from "@sheaf/common/compare/Comparison";
import type { Tone } from "../../../common/components/tones";

export interface ChangeSelection {
  changes: readonly Change[];
  changeIndex: number;
  onSelectChange(changeIndex: number): void;
}

export const VERSION_TONES = {
  original: "error",
  revised: "success",
} as const satisfies Versions<Tone>;
