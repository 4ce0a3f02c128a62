import { setImmediate } from "node:timers/promises";
import { PreviewCache } from "./PreviewCache";

function createCache() {
  const renderedKeys = [];
  const deleteFile = jest.fn(async () => {});
  const cache = new PreviewCache(deleteFile);
  const requestImage = (key, priority = 0) =>
    cache.requestImage({
      key,
      getPriority: () => priority,
      onChange: () => {},
      async renderImage() {
        renderedKeys.push(key);
        return { uri: key, width: 1000, height: 2000 };
      },
    });
  return { cache, requestImage, renderedKeys, deleteFile };
}

test("the lowest priority value renders first", async () => {
  const { requestImage, renderedKeys } = createCache();

  requestImage("thumbnail", 10);
  requestImage("visible page", 0);
  await setImmediate();

  expect(renderedKeys).toEqual(["visible page", "thumbnail"]);
});

test("a request that is withdrawn before it starts is never rendered", async () => {
  const { requestImage, renderedKeys } = createCache();

  requestImage("page")();
  await setImmediate();

  expect(renderedKeys).toEqual([]);
});

test("scrolling 1,000 pages keeps 60 page images, and any image still in use", async () => {
  const { cache, requestImage, deleteFile } = createCache();
  requestImage("in use");

  for (let pageIndex = 0; pageIndex < 1000; pageIndex++) {
    const withdrawRequest = requestImage(`page ${pageIndex}`);
    await setImmediate();
    withdrawRequest();
  }

  expect(deleteFile).toHaveBeenCalledTimes(940);
  expect(cache.getOutcome("in use").image.uri).toBe("in use");
});

test("a failed image is rendered again on retry", async () => {
  const { cache } = createCache();
  const image = { uri: "page", width: 1, height: 1 };
  const renderImage = jest
    .fn()
    .mockRejectedValueOnce(new Error("disk is full"))
    .mockResolvedValue(image);
  cache.requestImage({
    key: "page",
    renderImage,
    getPriority: () => 0,
    onChange: () => {},
  });
  await setImmediate();

  cache.retryImage("page");
  await setImmediate();

  expect(cache.getOutcome("page")).toEqual({ image });
});
