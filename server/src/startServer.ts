import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import type { Logger } from "pino";
import type { Config } from "./config";
import { createApp } from "./createApp";

// The app gives up on an upload after this long, so a slower one only holds a queue slot.
const REQUEST_TIMEOUT_MS = 120_000;

interface RunningServer {
  port: number;
  /** Stops listening, and gives open requests CONVERSION_TIMEOUT_MS to finish. */
  close(): Promise<void>;
}

export async function startServer(
  config: Config,
  logger: Logger,
): Promise<RunningServer> {
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS },
    createApp(config, logger),
  );
  await once(
    server.listen({ port: config.PORT, host: config.HOST }),
    "listening",
  );
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const deadline = setTimeout(
        () => server.closeAllConnections(),
        config.CONVERSION_TIMEOUT_MS,
      );
      await once(server.close(), "close");
      clearTimeout(deadline);
    },
  };
}
