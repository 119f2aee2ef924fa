import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';

export interface PlaybackOptions {
  /** Aborting stops the playback. */
  signal: AbortSignal;
  onProgress(positionMs: number): void;
}

export interface AudioService {
  /** Plays a WAV file. Resolves when it ends or is stopped, and rejects if it cannot be played. */
  playWav(bytes: Uint8Array<ArrayBuffer>, options: PlaybackOptions): Promise<void>;
}

const PROGRESS_INTERVAL_MS = 80;

export function createDeviceAudio(): AudioService {
  return {
    async playWav(bytes, { signal, onProgress }) {
      // The user asked for the sound, so it plays with the ringer off. Mixing keeps a screen reader audible.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
      if (signal.aborted) return;

      const file = new File(Paths.cache, 'playback.wav');
      file.create({ overwrite: true });
      file.write(bytes);
      const player = createAudioPlayer({ uri: file.uri }, { updateInterval: PROGRESS_INTERVAL_MS });
      try {
        await new Promise<void>((resolve, reject) => {
          signal.addEventListener('abort', () => resolve());
          player.addListener('playbackStatusUpdate', ({ currentTime, didJustFinish, error }) => {
            if (error) reject(new Error(`Playback of ${file.uri} failed: ${error}`));
            else if (didJustFinish) resolve();
            else onProgress(currentTime * 1000);
          });
          player.play();
        });
      } finally {
        player.removeAllListeners('playbackStatusUpdate');
        player.pause();
        player.remove();
      }
    },
  };
}
