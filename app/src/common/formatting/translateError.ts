import type { SerializedError } from "@sheaf/common/errors/ToolError";
import type { TFunction } from "i18next";

export function translateError(
  t: TFunction,
  { code, details }: Pick<SerializedError, "code" | "details">,
): { title: string; message: string } {
  // Only errors that can fill a screen or a notice have a title of their own.
  const translateKey = (key: string, defaultValue: string): string =>
    t(key, { ...details, defaultValue });
  return {
    title: translateKey(
      `errors.${code}.title`,
      t("errors.INTERNAL_ERROR.title"),
    ),
    message: translateKey(
      `errors.${code}.message`,
      t("errors.INTERNAL_ERROR.message"),
    ),
  };
}
