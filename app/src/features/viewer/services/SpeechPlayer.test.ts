import { SpeechPlayer } from "./SpeechPlayer";

const SCAN = "scan";
const flushPromises = () => new Promise(setImmediate);

/** Each page is a list of sentences, or SCAN. */
async function startPlayer(pages, startPageIndex = 0) {
  const utterances = [];
  const settings = { rate: 1 };
  const player = new SpeechPlayer({
    pageCount: pages.length,
    getRate: () => settings.rate,
    loadPage: async (pageIndex) => ({
      isScanned: pages[pageIndex] === SCAN,
      language: pageIndex === 0 ? "fr" : null,
      sentences: (pages[pageIndex] === SCAN ? [] : pages[pageIndex]).map(
        (text) => ({
          text,
          parts: [{ pageIndex, start: 0, rects: [] }],
        }),
      ),
    }),
    speech: {
      speakUtterance: (utterance, signal) =>
        new Promise((resolve, reject) =>
          utterances.push({ ...utterance, signal, resolve, reject }),
        ),
    },
  });
  /** Resolves with the latest utterance and the player's state after `action`. */
  async function runAction(action) {
    action(utterances.at(-1));
    await flushPromises();
    return { ...utterances.at(-1), ...player.store.getState() };
  }
  await runAction(() => player.playFromPage(startPageIndex));
  return {
    player,
    settings,
    runAction,
    finishUtterance: () => runAction(({ resolve }) => resolve(true)),
  };
}

test("speech continues past a blank page, in the last known language", async () => {
  const { finishUtterance } = await startPlayer([["One."], [], ["Two."]]);

  expect(await finishUtterance()).toMatchObject({
    text: "Two.",
    pageIndex: 2,
    language: "fr",
  });
});

test("pausing stops the voice, and a late completion does not advance", async () => {
  const { player, finishUtterance } = await startPlayer([["One.", "Two."]]);

  player.pausePlayback();

  const { signal, sentence, status } = await finishUtterance();
  expect([signal.aborted, sentence.text, status]).toEqual([
    true,
    "One.",
    "paused",
  ]);
});

test("a new rate applies from the current word", async () => {
  const { player, settings, runAction } = await startPlayer([
    ["High water is at six."],
  ]);
  await runAction(({ onWordStart }) => onWordStart(5));

  settings.rate = 1.5;

  expect(await runAction(() => player.applyRate())).toMatchObject({
    text: "water is at six.",
    rate: 1.5,
  });
});

test("the previous sentence can be the last one of an earlier page", async () => {
  const { player, runAction } = await startPlayer(
    [["One.", "Two."], [], ["Three."]],
    2,
  );

  expect(await runAction(() => player.skipSentence(-1))).toMatchObject({
    text: "Two.",
    pageIndex: 0,
  });
});

test("going back from the first sentence repeats it", async () => {
  const { player, runAction } = await startPlayer([[], ["One."]]);

  const { text, signal } = await runAction(() => player.skipSentence(-1));

  expect([text, signal.aborted]).toEqual(["One.", false]);
});

test("skipping while paused moves the highlight and stays silent", async () => {
  const { player, runAction } = await startPlayer([["One.", "Two."]]);
  player.pausePlayback();

  expect(await runAction(() => player.skipSentence(1))).toMatchObject({
    text: "One.",
    sentence: { text: "Two." },
  });
});

test("a scanned page stops speech until it is skipped", async () => {
  const { player, runAction, finishUtterance } = await startPlayer([
    ["One."],
    SCAN,
    ["Two."],
  ]);

  expect(await finishUtterance()).toMatchObject({
    status: "needsOcr",
    pageIndex: 1,
  });
  expect(await runAction(() => player.skipSentence(1))).toMatchObject({
    status: "playing",
    text: "Two.",
  });
});

test("playing after the end starts from the first page", async () => {
  const { player, runAction, finishUtterance } = await startPlayer(
    [["One."], ["Two."]],
    1,
  );

  expect(await finishUtterance()).toMatchObject({ status: "finished" });
  expect(await runAction(() => player.resumePlayback())).toMatchObject({
    text: "One.",
  });
});

test("an interruption by the system pauses", async () => {
  const { runAction } = await startPlayer([["One.", "Two."]]);

  expect(await runAction(({ resolve }) => resolve(false))).toMatchObject({
    status: "paused",
    sentence: { text: "One." },
  });
});

test("an error of the voice is reported", async () => {
  const { runAction } = await startPlayer([["One."]]);

  expect(
    await runAction(({ reject }) => reject(new Error("no engine"))),
  ).toMatchObject({ status: "failed" });
});
