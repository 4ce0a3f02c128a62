import { findFileExtension } from "@sheaf/common/mimeTypes";
import type { ToolDefinition } from "@sheaf/common/tools/ToolDefinition";
import type { TFunction } from "i18next";
import { getPickerKind } from "./getPickerKind";

const MAX_LISTED_TYPE_COUNT = 5;

function listTypeNames(inputTypes: readonly string[]): string {
  const extensions = inputTypes.flatMap(
    (inputType) => findFileExtension(inputType) ?? [],
  );
  const listed = extensions
    .slice(0, MAX_LISTED_TYPE_COUNT)
    .join(", ")
    .toUpperCase();
  return extensions.length > MAX_LISTED_TYPE_COUNT ? `${listed}…` : listed;
}

function getTitle(t: TFunction, tool: ToolDefinition): string {
  const { minInputs, maxInputs } = tool;
  if (getPickerKind(tool) === "photos")
    return t("tool.startWithPhoto", { count: maxInputs });
  if (minInputs === maxInputs)
    return t("tool.startWithFile", { count: maxInputs });
  return t("tool.startWithRange", { minInputs, maxInputs });
}

/** Tells users what a tool takes: "Start with a file", then its formats and its size limit on a line each. */
export function describeInputs(
  t: TFunction,
  tool: ToolDefinition,
): { title: string; caption: string } {
  return {
    title: getTitle(t, tool),
    caption: [
      listTypeNames(tool.inputTypes),
      t("tool.sizeLimit", { count: tool.maxInputs }),
    ]
      .filter(Boolean)
      .join("\n"),
  };
}
