import { groupConsecutive } from "@sheaf/common/collections/groupConsecutive";
import type { TFunction } from "i18next";
import type { HistoryEntry } from "./historyRecords";

export interface DaySection {
  title: string;
  data: HistoryEntry[];
}

function isSameDay(first: Date, second: Date): boolean {
  return first.toDateString() === second.toDateString();
}

function formatDay(t: TFunction, locale: string, date: Date): string {
  const today = new Date();
  const yesterday = new Date(
    today.getFullYear(),
    today.getMonth(),
    today.getDate() - 1,
  );
  if (isSameDay(date, today)) return t("files.today");
  if (isSameDay(date, yesterday)) return t("files.yesterday");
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
  return groupConsecutive(entries, (previous, entry) =>
    isSameDay(new Date(previous.createdAt), new Date(entry.createdAt)),
  ).map((data) => ({
    title: formatDay(t, locale, new Date(data[0].createdAt)),
    data,
  }));
}
