/** Returns the JSON of every draft that would survive a restart of the browser preview. */
export function readStoredDrafts(page) {
  return page.evaluate(async () => {
    const waitForResult = (request) =>
      new Promise(
        (resolve) => (request.onsuccess = () => resolve(request.result)),
      );
    const database = await waitForResult(indexedDB.open("keyval-store"));
    const store = database.transaction("keyval").objectStore("keyval");
    const keys = (await waitForResult(store.getAllKeys())).filter((key) =>
      key.endsWith("draft.json"),
    );
    const buffers = await Promise.all(
      keys.map((key) => waitForResult(store.get(key))),
    );
    return buffers.map((buffer) => new TextDecoder().decode(buffer)).join();
  });
}
