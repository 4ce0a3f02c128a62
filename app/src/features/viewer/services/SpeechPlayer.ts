import type {
  Sentence,
  SentencePart,
  SpeechPage,
} from "@sheaf/common/queries/viewerQueries";
import { createStore } from "zustand/vanilla";
import type { SpeechSynthesizer } from "../../../services/speech/SpeechSynthesizer";

/** A `sentenceIndex` for a page that is not loaded yet. */
const LAST_SENTENCE = Infinity;

type PlayerStatus =
  "closed" | "playing" | "paused" | "needsOcr" | "finished" | "failed";
type Direction = 1 | -1;

interface PlayerState {
  status: PlayerStatus;
  pageIndex: number;
  sentence: Sentence | null;
  /** The part of `sentence` that is being spoken. */
  part: SentencePart | null;
}

interface PlayerDependencies {
  speech: SpeechSynthesizer;
  pageCount: number;
  loadPage(pageIndex: number): Promise<SpeechPage>;
  getRate(): number;
}

interface Position {
  pageIndex: number;
  sentenceIndex: number;
  /** The offset of the word at which speech resumes. */
  offset: number;
}

/** Reads a document aloud, a sentence at a time. Android cannot pause, so pausing stops the voice and keeps the position. */
export class SpeechPlayer {
  readonly store = createStore<PlayerState>(() => ({
    status: "closed",
    pageIndex: 0,
    sentence: null,
    part: null,
  }));
  private position: Position = { pageIndex: 0, sentenceIndex: 0, offset: 0 };
  private loadedPage: { pageIndex: number; page: SpeechPage } | null = null;
  private abortController = new AbortController();

  constructor(private readonly dependencies: PlayerDependencies) {}

  playFromPage(pageIndex: number): void {
    this.position = { pageIndex, sentenceIndex: 0, offset: 0 };
    this.store.setState({ pageIndex });
    this.restartAs("playing");
  }

  resumePlayback(): void {
    if (this.store.getState().status === "finished") this.playFromPage(0);
    else this.restartAs("playing");
  }

  pausePlayback(): void {
    if (this.store.getState().status === "playing") this.restartAs("paused");
  }

  /** Continues from the current word at the current rate. */
  applyRate(): void {
    if (this.store.getState().status === "playing") this.restartAs("playing");
  }

  skipSentence(direction: Direction): void {
    const { status } = this.store.getState();
    this.stepPosition(direction);
    this.restartAs(status === "paused" ? "paused" : "playing", direction);
  }

  closePlayer(): void {
    this.stopAs("closed");
  }

  private stepPosition(direction: Direction): void {
    const { pageIndex, sentenceIndex } = this.position;
    this.position = {
      pageIndex,
      sentenceIndex: sentenceIndex + direction,
      offset: 0,
    };
  }

  private stopAs(status: PlayerStatus): void {
    this.abortController.abort();
    this.store.setState({
      status,
      pageIndex: this.position.pageIndex,
      sentence: null,
      part: null,
    });
  }

  private restartAs(
    status: "playing" | "paused",
    direction: Direction = 1,
  ): void {
    this.abortController.abort();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.store.setState({ status });
    this.runPlayback(direction, signal).catch(() => {
      if (!signal.aborted) this.stopAs("failed");
    });
  }

  private async runPlayback(
    direction: Direction,
    signal: AbortSignal,
  ): Promise<void> {
    let sentence = await this.seekSentence(direction, signal);
    while (
      sentence &&
      !signal.aborted &&
      this.store.getState().status === "playing"
    ) {
      const isComplete = await this.speakSentence(sentence, signal);
      if (signal.aborted) return;
      if (!isComplete) return this.pausePlayback();
      this.stepPosition(1);
      sentence = await this.seekSentence(1, signal);
    }
  }

  private speakSentence(
    sentence: Sentence,
    signal: AbortSignal,
  ): Promise<boolean> {
    const { speech, getRate } = this.dependencies;
    const startOffset = this.position.offset;
    const onWordStart = (offset: number): void => {
      if (signal.aborted) return;
      this.position.offset = startOffset + offset;
      this.showSentence(sentence);
    };
    return speech.speakUtterance(
      {
        text: sentence.text.slice(startOffset),
        language: this.loadedPage?.page.language ?? null,
        rate: getRate(),
        onWordStart,
      },
      signal,
    );
  }

  private showSentence(sentence: Sentence): void {
    const part = sentence.parts
      .filter(
        ({ start }, index) => index === 0 || start <= this.position.offset,
      )
      .pop();
    if (part)
      this.store.setState({ sentence, part, pageIndex: part.pageIndex });
  }

  /** Moves `position` in `direction` to a sentence that exists. At a scanned page or the end, it stops the player. */
  private async seekSentence(
    direction: Direction,
    signal: AbortSignal,
  ): Promise<Sentence | null> {
    const { pageIndex, sentenceIndex: requestedIndex } = this.position;
    const { sentences, isScanned } = await this.getPage(pageIndex);
    if (signal.aborted) return null;

    const sentenceIndex =
      requestedIndex === LAST_SENTENCE
        ? Math.max(0, sentences.length - 1)
        : requestedIndex;
    this.position.sentenceIndex = Math.min(sentenceIndex, sentences.length);
    const sentence = sentences[sentenceIndex];
    if (sentence) {
      this.showSentence(sentence);
      return sentence;
    }

    const needsOcr = isScanned && sentenceIndex === 0;
    const nextPageIndex = pageIndex + direction;
    if (needsOcr || nextPageIndex >= this.dependencies.pageCount) {
      this.stopAs(needsOcr ? "needsOcr" : "finished");
      return null;
    }
    const nextDirection = nextPageIndex < 0 ? 1 : direction;
    this.position = {
      pageIndex: Math.max(0, nextPageIndex),
      sentenceIndex: nextDirection > 0 ? 0 : LAST_SENTENCE,
      offset: 0,
    };
    return this.seekSentence(nextDirection, signal);
  }

  /** A page with too little text to tell its language keeps the previous page's. */
  private async getPage(pageIndex: number): Promise<SpeechPage> {
    if (this.loadedPage?.pageIndex !== pageIndex) {
      const page = await this.dependencies.loadPage(pageIndex);
      const language = page.language ?? this.loadedPage?.page.language ?? null;
      this.loadedPage = { pageIndex, page: { ...page, language } };
    }
    return this.loadedPage.page;
  }
}
