export function getDataUrlPayload(dataUrl: string): string {
  return dataUrl.replace(/^[^,]*,?/, "");
}

function readBlobAsBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(getDataUrlPayload(reader.result as string));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** `toBase64` (Chrome 140, Safari 18.2) is over ten times faster than a FileReader, whose Blob passes through another process. */
export async function encodeBase64(
  content: Blob | ArrayBuffer,
): Promise<string> {
  if (content instanceof Blob) return readBlobAsBase64(content);
  const bytes: Uint8Array & { toBase64?(): string } = new Uint8Array(content);
  return bytes.toBase64?.() ?? readBlobAsBase64(new Blob([content]));
}

export function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++)
    bytes[index] = binary.charCodeAt(index);
  return bytes;
}
