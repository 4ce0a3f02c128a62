import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { setTimeout } from "node:timers/promises";
import { BROWSER_ENVIRONMENT } from "../system/browserEnvironment";
import type { EngineBrowser } from "./EngineBrowser";

const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 200;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

async function waitUntilListening(url: string): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    if (await fetch(url).catch(() => null)) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`WebKitWebDriver did not answer at ${url}`);
}

async function sendCommand<Value>(url: string, body: object): Promise<Value> {
  const response = await fetch(url, {
    method: "POST",
    body: JSON.stringify(body),
  });
  const { value } = (await response.json()) as { value: Value };
  if (!response.ok) throw new Error(`${url} failed: ${JSON.stringify(value)}`);
  return value;
}

/** Starts WebKitGTK, which restricts file:// pages as iOS does. It needs a display. */
export async function launchWebKit(): Promise<EngineBrowser> {
  const port = await findFreePort();
  const driver = spawn("WebKitWebDriver", [`--port=${port}`], {
    stdio: "ignore",
    env: BROWSER_ENVIRONMENT,
  });
  await once(driver, "spawn");
  const driverUrl = `http://127.0.0.1:${port}`;
  await waitUntilListening(`${driverUrl}/status`);
  const { sessionId } = await sendCommand<{ sessionId: string }>(
    `${driverUrl}/session`,
    { capabilities: {} },
  );
  const sessionUrl = `${driverUrl}/session/${sessionId}`;
  return {
    canReadFiles: false,
    loadPage: (url) => sendCommand(`${sessionUrl}/url`, { url }),
    async close() {
      await fetch(sessionUrl, { method: "DELETE" }).finally(() =>
        driver.kill(),
      );
    },
  };
}
