import type {
  SpeechSynthesizer,
  Utterance,
} from "@sheaf/app/services/speech/SpeechSynthesizer";

const MS_PER_CHARACTER = 60;

/** Returns a function that stops the utterance. */
function startSpeech(
  { text, language, rate, onWordStart }: Utterance,
  onEnd: () => void,
): () => void {
  const utterance = Object.assign(new SpeechSynthesisUtterance(text), {
    lang: language ?? "",
    rate,
  });
  utterance.onboundary = ({ charIndex }) => onWordStart(charIndex);
  utterance.onend = onEnd;
  speechSynthesis.speak(utterance);
  return () => speechSynthesis.cancel();
}

function startSilence(
  { text, rate }: Utterance,
  onEnd: () => void,
): () => void {
  const timer = setTimeout(onEnd, (text.length * MS_PER_CHARACTER) / rate);
  return () => clearTimeout(timer);
}

/** Uses the browser's voices. Without any, it stays silent for as long as a voice would speak. */
export function createBrowserSpeechSynthesizer(): SpeechSynthesizer {
  // The first call makes Chromium load its voices.
  speechSynthesis.getVoices();
  return {
    speakUtterance: (utterance, signal) =>
      new Promise((resolve) => {
        const startUtterance =
          speechSynthesis.getVoices().length > 0 ? startSpeech : startSilence;
        const stopUtterance = startUtterance(utterance, () => resolve(true));
        signal.addEventListener("abort", () => {
          resolve(false);
          stopUtterance();
        });
      }),
  };
}
