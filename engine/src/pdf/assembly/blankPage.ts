import {
  getDisplayedSize,
  normalizeRotation,
} from "@sheaf/common/geometry/pageTransform";
import type { Size } from "@sheaf/common/geometry/types";
import { createDictionary, resolveValue } from "../syntax/values";
import { Source, type SourcePage } from "./Source";

export function getPageSize({ dictionary }: SourcePage): Size {
  const boxKey = dictionary.getResolved("CropBox") ? "CropBox" : "MediaBox";
  const [left = 0, bottom = 0, right = 0, top = 0] = dictionary
    .getArray(boxKey)
    .map(resolveValue)
    .map(Number);
  return getDisplayedSize({
    cropBox: [0, 0, Math.abs(right - left), Math.abs(top - bottom)],
    rotation: normalizeRotation(dictionary.getNumber("Rotate") ?? 0),
    userUnit: dictionary.getNumber("UserUnit") ?? 1,
  });
}

/** Returns an empty page that is displayed at the size of `template`. */
export function createBlankPage(template: SourcePage): SourcePage {
  const { width, height } = getPageSize(template);
  const userUnit = template.dictionary.getNumber("UserUnit") ?? 1;
  const page = createDictionary({
    MediaBox: [0, 0, width / userUnit, height / userUnit],
    UserUnit: userUnit,
  });
  const trailer = createDictionary({ Root: createDictionary({ Pages: page }) });
  return new Source({ version: template.source.file.version, trailer }).getPage(
    0,
  );
}
