import { createStylesHook } from "../../../app/theme/theme";
import { RADII } from "../../../app/theme/tokens";

/** The look of a selection. Each style is positioned by a transform from its parent's origin. */
export const useSelectionStyles = createStylesHook(({ colors }) => ({
  outline: {
    position: "absolute",
    left: 0,
    top: 0,
    borderColor: colors.primaryOnPaper,
    pointerEvents: "none",
  },
  selected: { borderWidth: 1, borderRadius: 2 },
  offered: { borderWidth: 1, borderRadius: 2 },
  guide: { width: 1, height: 1, backgroundColor: colors.guide },
  /** Keeps an outline visible on a photo of any colour. */
  haloed: { boxShadow: `0 0 0 1px ${colors.paper}` },
  handle: {
    position: "absolute",
    left: -7,
    top: -7,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: colors.primaryOnPaper,
    backgroundColor: colors.paper,
    pointerEvents: "none",
  },
  rotation: {
    left: -14,
    top: -14,
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
  },
}));
