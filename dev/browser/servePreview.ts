import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";
import sirv from "sirv";

const PREVIEW_DIRECTORY = fileURLToPath(new URL("../dist", import.meta.url));

/** Serves the output of `npm run build:preview` on a free loopback port. */
export async function servePreview(): Promise<{ url: string; close(): void }> {
  const server = createServer(sirv(PREVIEW_DIRECTORY)).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
