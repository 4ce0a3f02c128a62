import type { RpcMessage } from "./RpcPeer";

/** The global function through which the page receives the app's messages. */
export const PAGE_RECEIVER_NAME = "receiveHostMessage";

// A chunk is megabytes of text that needs no escaping, so it bypasses JSON.
function splitMessage(message: RpcMessage): [header: string, base64: string] {
  const { body } = message;
  if (typeof body !== "object" || body === null || !("base64" in body)) {
    return [JSON.stringify(message), ""];
  }
  return [
    JSON.stringify({ ...message, body: { ...body, base64: "" } }),
    String(body.base64),
  ];
}

export function joinMessage(header: string, base64: string): RpcMessage {
  const message = JSON.parse(header) as RpcMessage;
  if (base64) Object.assign(message.body as object, { base64 });
  return message;
}

/** Encodes a message from the app as the script that the web view evaluates. */
export function encodeHostScript(message: RpcMessage): string {
  const [header, base64] = splitMessage(message);
  return `${PAGE_RECEIVER_NAME}(${JSON.stringify(header)},"${base64}");true;`;
}

export function encodePageFrame(message: RpcMessage): string {
  return splitMessage(message).join("\n");
}

export function decodePageFrame(frame: string): RpcMessage {
  const separatorIndex = frame.indexOf("\n");
  return joinMessage(
    frame.slice(0, separatorIndex),
    frame.slice(separatorIndex + 1),
  );
}
