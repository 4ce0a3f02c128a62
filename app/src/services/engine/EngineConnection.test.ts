import { encodePageFrame } from "@sheaf/common/bridge/framing";
import { EngineConnection } from "./EngineConnection";

const READY_FRAME = encodePageFrame({
  type: "request",
  id: 1,
  method: "reportReady",
  taskId: "",
  body: { userAgent: "Test" },
});

jest.useFakeTimers();

function createAttachedConnection() {
  const connection = new EngineConnection({});
  connection.attachWebView(() => {});
  return connection;
}

test("a handshake timeout fails waiting calls with ENGINE_UNAVAILABLE", async () => {
  const peer = createAttachedConnection().waitUntilReady();

  jest.runAllTimers();

  await expect(peer).rejects.toMatchObject({ code: "ENGINE_UNAVAILABLE" });
});

test("a crash after the handshake requests a new web view", () => {
  const connection = createAttachedConnection();
  connection.receiveFrame(READY_FRAME);

  connection.reportFailure();

  expect(connection.store.getState()).toMatchObject({
    status: "starting",
    generation: 1,
  });
});

test("a crash before the handshake does not restart in a loop", () => {
  const connection = createAttachedConnection();

  connection.reportFailure();

  expect(connection.store.getState()).toMatchObject({
    status: "failed",
    generation: 0,
  });
});
