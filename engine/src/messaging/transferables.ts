/**
 * Returns the ArrayBuffers and ImageBitmaps in `value` and its nested objects.
 * They move to the other thread; typed arrays and array elements are copied.
 */
export function findTransferables(value: unknown): Transferable[] {
  if (value instanceof ArrayBuffer || value instanceof ImageBitmap)
    return [value];
  const isPlainObject = value instanceof Object && value.constructor === Object;
  return isPlainObject ? Object.values(value).flatMap(findTransferables) : [];
}
