import { getPage } from "./pageChannel";

/** Reads on the page's thread, because WebKit lets no worker of a file:// page read a Blob. */
export async function readBlob(blob: Blob): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await getPage().call("readBlob", { blob }));
}
