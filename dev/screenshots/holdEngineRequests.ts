import { PAGE_RECEIVER_NAME } from "@sheaf/common/bridge/framing";

async function getEngineFrame(page) {
  const iframe = await page.locator("iframe").elementHandle();
  const frame = await iframe.contentFrame();
  await frame.waitForFunction((name) => name in window, PAGE_RECEIVER_NAME, {
    polling: 50,
  });
  return frame;
}

/**
 * Keeps requests from the engine until the app restarts. `requestName` is a query's name or a bridge method.
 */
export async function holdEngineRequests(page, requestName) {
  const frame = await getEngineFrame(page);
  const hold = await frame.evaluateHandle(
    ([receiverName, heldName]) => {
      const arrival = Promise.withResolvers();
      const failure = Promise.withResolvers();
      const receiveMessage = window[receiverName];
      window[receiverName] = async (header, base64) => {
        const { id, method, body } = JSON.parse(header);
        if ((body?.queryName ?? method) !== heldName)
          return receiveMessage(header, base64);
        arrival.resolve();
        await failure.promise;
        const error = { code: "INTERNAL_ERROR", message: `${heldName} failed` };
        window.ReactNativeWebView.postMessage(
          `${JSON.stringify({ type: "error", id, body: error })}\n`,
        );
      };
      return { arrival, failure };
    },
    [PAGE_RECEIVER_NAME, requestName],
  );
  return {
    waitForRequest: () => hold.evaluate(({ arrival }) => arrival.promise),
    /** Fails the held requests, and all later ones. */
    failRequests: () => hold.evaluate(({ failure }) => failure.resolve()),
  };
}

/** Drops the engine's messages once it has reported some processed pages, so that Progress stays partway. */
export async function holdEngineProgress(page) {
  const frame = await getEngineFrame(page);
  await frame.evaluate(() => {
    const bridge = window.ReactNativeWebView;
    const sendFrame = bridge.postMessage;
    bridge.postMessage = (text) => {
      const { body } = JSON.parse(text.slice(0, text.indexOf("\n")));
      if (body?.step === "processing" && body.completedCount > 0)
        bridge.postMessage = () => {};
      sendFrame(text);
    };
  });
}
