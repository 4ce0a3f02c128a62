/** Caches the promise of `load` per key, and evicts it if it rejects. */
export function memoizeAsync<Value, Key = void>(
  load: (key: Key) => Promise<Value>,
): (key: Key) => Promise<Value> {
  const promises = new Map<Key, Promise<Value>>();
  return (key) => {
    let promise = promises.get(key);
    if (!promise) {
      promise = load(key);
      promises.set(key, promise);
      promise.catch(() => promises.delete(key));
    }
    return promise;
  };
}
