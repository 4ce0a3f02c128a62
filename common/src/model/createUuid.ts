/**
 * Returns a version 4 UUID. Hermes has no crypto.getRandomValues, and these
 * identifiers are not secrets.
 */
export function createUuid(): string {
  return "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}
