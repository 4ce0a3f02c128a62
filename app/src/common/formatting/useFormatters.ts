import { useTranslation } from "react-i18next";
import { formatByteSize } from "./formatByteSize";

interface Formatters {
  formatSize(byteCount: number): string;
  formatNumber(value: number): string;
  /** Formats 0.25 as "25%". */
  formatPercent(fraction: number): string;
  /** Returns text such as "12 pages · 2.4 MB". */
  describeFile(file: { pageCount: number | null; sizeBytes: number }): string;
}

/** Joins the non-empty parts of a caption with middle dots, none of which can start a line. */
export function joinCaption(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join("\u00a0· ");
}

export function useFormatters(): Formatters {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  return {
    formatSize: (byteCount) => formatByteSize(byteCount, language),
    formatNumber: (value) => value.toLocaleString(language),
    formatPercent: (fraction) =>
      fraction.toLocaleString(language, { style: "percent" }),
    describeFile: ({ pageCount, sizeBytes }) =>
      joinCaption(
        pageCount !== null && t("common.pageCount", { count: pageCount }),
        formatByteSize(sizeBytes, language),
      ),
  };
}
