import {
  RpcPeer,
  type RpcHandlers,
  type RpcMessage,
} from "@sheaf/common/bridge/RpcPeer";
import { findTransferables } from "../messaging/transferables";
import type { PageMethods, WorkerMethods } from "../messaging/workerProtocol";

type Page = RpcPeer<WorkerMethods, PageMethods>;

let page: Page | null = null;

export function connectToPage(handlers: RpcHandlers<WorkerMethods>): void {
  page = new RpcPeer(handlers, (message) =>
    self.postMessage(message, { transfer: findTransferables(message) }),
  );
  self.onmessage = ({ data }: MessageEvent<RpcMessage>) =>
    getPage().receiveMessage(data);
}

export function getPage(): Page {
  if (!page) throw new Error("getPage was called before serveWorker");
  return page;
}
