import type { AudioService } from '@/services/audio';

/** expo-file-system has no files in a browser, so this plays from an object URL. */
export function createBrowserAudio(): AudioService {
  return {
    async playWav(bytes, { signal, onProgress }) {
      const url = URL.createObjectURL(new Blob([bytes], { type: 'audio/wav' }));
      const audio = new Audio(url);
      audio.ontimeupdate = () => onProgress(audio.currentTime * 1000);
      try {
        await new Promise((resolve, reject) => {
          signal.addEventListener('abort', resolve);
          audio.onended = resolve;
          audio.play().catch(reject);
        });
      } finally {
        audio.ontimeupdate = null;
        audio.pause();
        URL.revokeObjectURL(url);
      }
    },
  };
}
