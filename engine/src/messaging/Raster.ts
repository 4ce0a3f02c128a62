import type { Size } from "@sheaf/common/geometry/types";

/** Unpremultiplied RGBA pixels. Sending a Raster to another thread detaches `buffer`. */
export interface Raster extends Size {
  buffer: ArrayBuffer;
}

export const BYTES_PER_PIXEL = 4;

/** One pixel, read as a 32-bit integer. */
export const OPAQUE_WHITE = 0xffffffff;
