import type { Size } from "@sheaf/common/geometry/types";

/** Unpremultiplied RGBA pixels. Sending a Raster to another thread detaches `buffer`. */
export interface Raster extends Size {
  buffer: ArrayBuffer;
}
