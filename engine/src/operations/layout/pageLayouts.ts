import { flattenLayout, removeAnnotationsLayout } from "./annotationLayouts";
import { nUpLayout } from "./geometry/nUpLayout";
import { resizeLayout } from "./geometry/resizeLayout";
import type { PageLayout } from "./PageLayout";
import {
  headerFooterLayout,
  pageNumbersLayout,
} from "./stamps/marginTextLayouts";
import { watermarkLayout } from "./stamps/watermarkLayout";

export const PAGE_LAYOUTS: readonly PageLayout[] = [
  resizeLayout,
  pageNumbersLayout,
  headerFooterLayout,
  watermarkLayout,
  nUpLayout,
  flattenLayout,
  removeAnnotationsLayout,
];
