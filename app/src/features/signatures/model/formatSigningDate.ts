/** A numeric date pattern as forms print it, such as "MM/DD/YYYY" or "dd-mm-aaaa". */
const DATE_PATTERN =
  /\b(?=[^\s)]*d)(?=[^\s)]*m)(?:(?:yyyy|yy|aaaa|aa|mm?(?!m)|dd?)[-/.]?){2}(?:yyyy|yy|aaaa|aa|mm?|dd?)\b/i;
const PATTERN_PART = /[ya]+|m+|d+/g;

function formatPart(date: Date, part: string): string {
  if (/[ya]/.test(part)) return String(date.getFullYear()).slice(-part.length);
  const value = part.startsWith("m") ? date.getMonth() + 1 : date.getDate();
  return String(value).padStart(part.length, "0");
}

/** Uses the pattern that `hint` contains, since a form may demand one, and otherwise `locale`. */
export function formatSigningDate(
  date: Date,
  locale: string,
  hint = "",
): string {
  const pattern = DATE_PATTERN.exec(hint)?.[0].toLowerCase();
  return pattern
    ? pattern.replace(PATTERN_PART, (part) => formatPart(date, part))
    : date.toLocaleDateString(locale, {
        day: "numeric",
        month: "short",
        year: "numeric",
      });
}
