/** A FileStorage over a Map from URI to text, which `contents` exposes. */
export function createMemoryFileStorage() {
  const contents = new Map();
  const findUris = (uri) =>
    [...contents.keys()].filter(
      (key) => key === uri || key.startsWith(`${uri}/`),
    );
  return {
    contents,
    documentDirectoryUri: "documents",
    cacheDirectoryUri: "cache",
    getSize: async (uri) =>
      findUris(uri).reduce(
        (total, key) => total + contents.get(key).length,
        null,
      ),
    listDirectory: async (uri) => [
      ...new Set(
        findUris(uri).map((key) => key.slice(uri.length + 1).split("/")[0]),
      ),
    ],
    createDirectory: async () => {},
    copyFile: async (sourceUri, targetUri) =>
      void contents.set(targetUri, contents.get(sourceUri)),
    moveFile: async (sourceUri, targetUri) =>
      void contents.set(targetUri, contents.get(sourceUri)).delete(sourceUri),
    deleteEntry: async (uri) =>
      findUris(uri).forEach((key) => contents.delete(key)),
    readText: async (uri) => contents.get(uri),
    writeText: async (uri, text) => void contents.set(uri, text),
    getImageUri: (uri) => uri,
  };
}
