import { Asset } from "expo-asset";
import { loadEngineAsset } from "./loadEngineAsset";

jest.mock("expo-asset", () => ({ Asset: { fromModule: jest.fn() } }));

const downloadAsync = jest.fn(async () => ({ localUri: "file:///cache/a" }));

beforeEach(() => {
  downloadAsync.mockClear();
  Asset.fromModule.mockReturnValue({ downloadAsync });
});

test("concurrent loads of an asset share one download", async () => {
  await Promise.all([loadEngineAsset("sans.ttf"), loadEngineAsset("sans.ttf")]);

  expect(downloadAsync).toHaveBeenCalledTimes(1);
});

test("a later load downloads again, which restores a purged file", async () => {
  await loadEngineAsset("sans.ttf");
  await loadEngineAsset("sans.ttf");

  expect(downloadAsync).toHaveBeenCalledTimes(2);
});
