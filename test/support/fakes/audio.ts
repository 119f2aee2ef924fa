import type { AudioService } from '@/services/audio';

/** A playback lasts until it is stopped. */
export function createFakeAudio(): AudioService {
  return {
    playWav: jest.fn(
      (_bytes, { signal }) => new Promise((resolve) => signal.addEventListener('abort', () => resolve())),
    ),
  };
}
