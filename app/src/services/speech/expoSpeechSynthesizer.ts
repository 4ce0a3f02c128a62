import { getLocales } from "expo-localization";
import * as Speech from "expo-speech";
import { Platform } from "react-native";
import type { SpeechSynthesizer } from "./SpeechSynthesizer";

/** On iOS, a rate of 2 selects the system's maximum, which is about four times the normal speed. */
const IOS_SPEED_PER_RATE = 3;
/** If Android's speech service has died, expo-speech calls nothing back. */
const START_TIMEOUT_MS = 20_000;

function toNativeRate(rate: number): number {
  return Platform.OS === "ios" && rate > 1
    ? 1 + (rate - 1) / IOS_SPEED_PER_RATE
    : rate;
}

/** The device's own language is left unset, which keeps the voice and accent that the user chose. */
function toNativeLanguage(language: string | null): string | undefined {
  return language && language !== getLocales()[0].languageCode
    ? language
    : undefined;
}

export function createExpoSpeechSynthesizer(): SpeechSynthesizer {
  let initialization: Promise<unknown> | undefined;

  return {
    async speakUtterance({ text, language, rate, onWordStart }, signal) {
      // Android queues an utterance until its engine starts, and `stop` does not clear that queue.
      initialization ??= Promise.allSettled([Speech.getAvailableVoicesAsync()]);
      await initialization;
      if (signal.aborted) return false;

      const stopSpeech = (): void => void Speech.stop();
      signal.addEventListener("abort", stopSpeech);
      let startTimer: ReturnType<typeof setTimeout>;
      return new Promise<boolean>((resolve, reject) => {
        startTimer = setTimeout(
          () =>
            signal.aborted
              ? resolve(false)
              : reject(
                  new Error(`speech did not start in ${START_TIMEOUT_MS} ms`),
                ),
          START_TIMEOUT_MS,
        );
        Speech.speak(text, {
          language: toNativeLanguage(language),
          rate: toNativeRate(rate),
          // With its own audio session, speech is audible while the ring switch is set to silent.
          useApplicationAudioSession: false,
          onStart: () => clearTimeout(startTimer),
          onBoundary: ({ charIndex }: { charIndex: number }) =>
            onWordStart(charIndex),
          // iOS can report a stopped utterance as done.
          onDone: () => resolve(!signal.aborted),
          onStopped: () => resolve(false),
          onError: reject,
        });
      }).finally(() => {
        clearTimeout(startTimer);
        signal.removeEventListener("abort", stopSpeech);
      });
    },
  };
}
