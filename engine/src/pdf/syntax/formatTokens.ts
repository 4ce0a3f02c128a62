/** The bytes above 127 mark the file as binary. */
const BINARY_COMMENT = "%\xe2\xe3\xcf\xd3";
const NAME_ESCAPES = /[^!-~]|[#%()/<>[\]{}]/g;
// A reader turns an unescaped carriage return into a line feed.
const STRING_ESCAPES = /[()\\\r]/g;
// PDF has no exponent notation, which String uses outside this range.
const MIN_PLAIN_MAGNITUDE = 1e-6;
const MAX_PLAIN_MAGNITUDE = Number.MAX_SAFE_INTEGER;
const MAX_FRACTION_DIGITS = 20;

export function formatNumber(value: number): string {
  const magnitude = Math.abs(value);
  if (magnitude > MAX_PLAIN_MAGNITUDE) return `${BigInt(value)}.0`;
  return magnitude > 0 && magnitude < MIN_PLAIN_MAGNITUDE
    ? value.toFixed(MAX_FRACTION_DIGITS)
    : String(value);
}

export function formatFileHeader(version: string): string {
  return `%PDF-${version}\n${BINARY_COMMENT}\n`;
}

/** pdf-lib reads only upper-case digits. */
function escapeNameCharacter(character: string): string {
  return `#${character.charCodeAt(0).toString(16).toUpperCase().padStart(2, "0")}`;
}

function escapeStringCharacter(character: string): string {
  return character === "\r" ? "\\r" : `\\${character}`;
}

// A file repeats a few hundred names many thousands of times.
const formattedNames = new Map<string, string>();

/** `name` has one character per byte. */
export function formatName(name: string): string {
  let text = formattedNames.get(name);
  if (!text) {
    text = `/${name.replace(NAME_ESCAPES, escapeNameCharacter)}`;
    formattedNames.set(name, text);
  }
  return text;
}

/** `binary` has one character per byte. */
export function formatString(binary: string): string {
  return `(${binary.replace(STRING_ESCAPES, escapeStringCharacter)})`;
}
