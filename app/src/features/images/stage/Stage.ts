import type { Rect } from "@sheaf/common/geometry/types";
import type { OriginalPreview } from "@sheaf/common/queries/imageToolQueries";
import type { WithUri } from "../../../common/previews/useLivePreview";

/** What a tool draws its preview from. Rectangles are in the stage's pixels. */
export interface Stage {
  original: WithUri<OriginalPreview>;
  /** The space for a picture. */
  bounds: Rect;
  /** The original, fitted into `bounds`. */
  rect: Rect;
}
