export interface Utterance {
  text: string;
  /** An ISO 639-1 code. Null selects the device's voice. */
  language: string | null;
  /** 1 is the normal speed. */
  rate: number;
  /** Reports the offset in `text` of each word, if the voice can. */
  onWordStart(offset: number): void;
}

export interface SpeechSynthesizer {
  /** Resolves with whether the utterance was spoken to its end. Aborting `signal` stops it. */
  speakUtterance(utterance: Utterance, signal: AbortSignal): Promise<boolean>;
}
