/** Distances on the screen, in pixels, whatever the zoom. */
export const TOUCH_METRICS = {
  /** A finger that moves less has not started to drag. */
  dragSlop: 4,
  /** Half of the smallest touch target. */
  targetRadius: 22,
  /** Handles sit outside an object that is narrower or shorter than this. */
  smallObjectSide: 48,
  /** The least distance from a small object to the centre of a handle. */
  handleGap: 12,
  rotationHandleOffset: 36,
  snapDistance: 6,
  /** How far a tap may miss an object when no tool competes for it. */
  selectionTolerance: 14,
  /** The same while a tool places objects, which often sit close together. */
  placementTolerance: 2,
  annotationTolerance: 6,
  eraserRadius: 10,
  /** Closer samples of a stroke are dropped, which also removes jitter. */
  strokeSampleDistance: 2,
  /** A highlight that starts this close to a word snaps to the text. */
  wordSnapDistance: 14,
} as const;
