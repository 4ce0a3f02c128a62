import type { TFunction } from "i18next";
import type { HistoryEntry } from "./historyRecords";

export interface DaySection {
  title: string;
  data: HistoryEntry[];
}

function formatDay(t: TFunction, locale: string, date: Date): string {
  const today = new Date();
  const yesterday = new Date(
    today.getFullYear(),
    today.getMonth(),
    today.getDate() - 1,
  );
  if (date.toDateString() === today.toDateString()) return t("files.today");
  if (date.toDateString() === yesterday.toDateString())
    return t("files.yesterday");
  return date.toLocaleDateString(locale, {
    day: "numeric",
    month: "long",
    year: "numeric",
  });
}

export function groupEntriesByDay(
  t: TFunction,
  locale: string,
  entries: readonly HistoryEntry[],
): DaySection[] {
  const sections: DaySection[] = [];
  for (const entry of entries) {
    const title = formatDay(t, locale, new Date(entry.createdAt));
    const lastSection = sections.at(-1);
    if (lastSection?.title === title) lastSection.data.push(entry);
    else sections.push({ title, data: [entry] });
  }
  return sections;
}
