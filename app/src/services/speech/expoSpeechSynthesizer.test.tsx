import * as Speech from "expo-speech";
import { Platform } from "react-native";
import { createExpoSpeechSynthesizer } from "./expoSpeechSynthesizer";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en" }],
}));
jest.mock("expo-speech", () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: async () => [],
}));

jest.useFakeTimers();
beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
});

function startUtterance(overrides = {}) {
  const controller = new AbortController();
  const nativeOptions = new Promise((resolve) =>
    Speech.speak.mockImplementation((_text, options) => resolve(options)),
  );
  const result = createExpoSpeechSynthesizer().speakUtterance(
    { text: "Hello.", language: null, rate: 1, onWordStart() {}, ...overrides },
    controller.signal,
  );
  return { controller, nativeOptions, result };
}

test.each([
  ["de", "de"],
  ["en", undefined],
])(
  "on an English device, language %s selects the voice for %s",
  async (language, expected) => {
    expect((await startUtterance({ language }).nativeOptions).language).toBe(
      expected,
    );
  },
);

test("double speed stays below the maximum of iOS", async () => {
  const { rate } = await startUtterance({ rate: 2 }).nativeOptions;

  expect(rate).toBeCloseTo(Platform.OS === "ios" ? 1.33 : 2);
});

test("a stopped utterance is incomplete, even if the system reports it as done", async () => {
  const { controller, nativeOptions, result } = startUtterance();
  const { onDone } = await nativeOptions;

  controller.abort();
  onDone();

  expect(Speech.stop).toHaveBeenCalledTimes(1);
  expect(await result).toBe(false);
});

test("an utterance that is stopped before the engine starts is never queued", async () => {
  const { controller, result } = startUtterance();

  controller.abort();

  expect(await result).toBe(false);
  expect(Speech.speak).not.toHaveBeenCalled();
});

test("an utterance that never starts fails", async () => {
  const { nativeOptions, result } = startUtterance();
  await nativeOptions;

  jest.runOnlyPendingTimers();

  await expect(result).rejects.toThrow("did not start");
});
