import { randomUUID } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs/promises";
import type { AddressInfo } from "node:net";
import path from "node:path";
import { pathToFileURL } from "node:url";
import type { EngineConnection } from "@sheaf/app/services/engine/EngineConnection";
import { getAssetPath } from "@sheaf/engine/build/assetPaths";
import { WebSocketServer } from "ws";
import { insertBridgeScript } from "../webView/insertBridgeScript";
import type { EngineBrowser } from "./EngineBrowser";

function createSocketTransport(socketUrl: string): string {
  return `
    const socket = new WebSocket(${JSON.stringify(socketUrl)});
    const opened = new Promise((resolve) => (socket.onopen = resolve));
    socket.onmessage = ({ data }) => evaluateScript(data);
    const sendFrame = (frame) => opened.then(() => socket.send(frame));`;
}

/**
 * Loads the engine page from file:// and bridges it to `connection` over a
 * loopback socket. Resolves with a function that closes the socket.
 */
export async function hostEnginePage(
  browser: EngineBrowser,
  connection: EngineConnection,
  pageDirectory: string,
): Promise<() => void> {
  const socketPath = `/${randomUUID()}`;
  const server = new WebSocketServer({
    host: "127.0.0.1",
    port: 0,
    path: socketPath,
  });
  await once(server, "listening");
  server.on("connection", (socket) => {
    const { generation } = connection.store.getState();
    connection.attachWebView((script) => socket.send(script));
    socket.on("message", (frame) => {
      if (connection.store.getState().generation === generation)
        connection.receiveFrame(frame.toString());
    });
  });

  const { port } = server.address() as AddressInfo;
  const enginePage = await fs.readFile(getAssetPath("engine.html"), "utf8");
  const pagePath = path.join(pageDirectory, "engine.html");
  await fs.writeFile(
    pagePath,
    insertBridgeScript(
      enginePage,
      createSocketTransport(`ws://127.0.0.1:${port}${socketPath}`),
    ),
  );

  const reportFailure = (): void => connection.reportFailure();
  const loadPage = (): Promise<void> =>
    browser.loadPage(pathToFileURL(pagePath).href, reportFailure);
  const unsubscribe = connection.store.subscribe((state, previous) => {
    if (state.generation !== previous.generation)
      loadPage().catch(reportFailure);
  });
  await loadPage();
  await connection.waitUntilReady();

  return () => {
    unsubscribe();
    server.close();
  };
}
