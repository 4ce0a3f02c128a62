/** Every part after the year is optional. */
const PDF_DATE =
  /^(?:D:)?(\d{4})(\d\d)?(\d\d)?(\d\d)?(\d\d)?(\d\d)?(?:([+-]\d\d)'?(\d\d)?)?/;

/** Returns an invalid date if `text` is not a PDF date. One without an offset is read as UTC. */
export function parsePdfDate(text: string): Date {
  const [, year, month = "01", day = "01", ...time] = PDF_DATE.exec(text) ?? [];
  const [hour = "00", minute = "00", second = "00", ...offset] = time;
  const [offsetHours = "+00", offsetMinutes = "00"] = offset;
  return new Date(
    `${year}-${month}-${day}T${hour}:${minute}:${second}${offsetHours}:${offsetMinutes}`,
  );
}

export function formatPdfDate(date: Date): string {
  return `D:${date.toISOString().replace(/[-:T]|\.\d+/g, "")}`;
}
