import * as Speech from 'expo-speech';

export interface SpeechService {
  /** Replaces whatever is being spoken. `locale` is a BCP 47 tag. */
  speak(text: string, locale: string): void;
  stop(): void;
}

export function createDeviceSpeech(): SpeechService {
  return {
    speak: (text, locale) => void Speech.stop().then(() => Speech.speak(text, { language: locale })),
    stop: () => void Speech.stop(),
  };
}
