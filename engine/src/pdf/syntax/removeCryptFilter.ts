import { toDictionary, type Dictionary } from "./values";

/**
 * Removes a stream's Crypt filter, which no decoder accepts, so that a writer encrypts the
 * stream like any other. Returns whether that filter marked the data as unencrypted.
 */
export function removeCryptFilter(dictionary: Dictionary): boolean {
  const [filter, ...otherFilters] = dictionary.getArray("Filter");
  // An attachment can be the only encrypted stream of its file, so it stays as stored.
  if (filter !== "Crypt" || dictionary.getName("Type") === "EmbeddedFile")
    return false;
  const [parameters, ...otherParameters] = dictionary.getArray("DecodeParms");
  for (const [key, values] of Object.entries({
    Filter: otherFilters,
    DecodeParms: otherParameters,
  })) {
    if (values.length > 0) dictionary.set(key, values);
    else dictionary.delete(key);
  }
  return (
    (toDictionary(parameters)?.getName("Name") ?? "Identity") === "Identity"
  );
}
