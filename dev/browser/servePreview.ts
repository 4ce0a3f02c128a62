import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";
import sirv from "sirv";
import { createSystemEndpoint } from "../system/createSystemEndpoint";

const PREVIEW_DIRECTORY = fileURLToPath(new URL("../dist", import.meta.url));

/** Serves the output of `npm run build:preview` on a free loopback port. */
export async function servePreview(): Promise<{
  url: string;
  close(): Promise<void>;
}> {
  const serveFile = sirv(PREVIEW_DIRECTORY);
  const system = createSystemEndpoint();
  const server = createServer((request, response) =>
    system.handleRequest(request, response, () => serveFile(request, response)),
  ).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      await system.close();
    },
  };
}
