import type { SpeechService } from '@/services/speech';

export function createFakeSpeech(): SpeechService {
  return { speak: jest.fn(), stop: jest.fn() };
}
