import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useToast } from '@/components/Toast';
import { POINT_DURATION_MS, SAMPLE_RATE_HZ, synthesizeAudioGraph } from '@/domain/audio/audioGraph';
import { encodeWav } from '@/domain/audio/wav';
import type { NightScore } from '@/domain/scoring/types';
import { getWeekday } from '@/domain/time/nightDate';
import { useEnvironment, useLocalizer, useServices } from '@/state/RuntimeContext';

interface AudioGraph {
  /** The index of the score that is sounding; null when stopped. */
  playingIndex: number | null;
  togglePlayback(): void;
}

/** Plays the totals as pitch. Playback stops when the component, the screen or the app is left. */
export function useAudioGraph(scores: readonly NightScore[], best: NightScore): AudioGraph {
  const { audio } = useServices();
  const { t, firstWeekday } = useLocalizer();
  const isForeground = useEnvironment((state) => state.isForeground);
  const showToast = useToast();
  const [playingIndex, setPlayingIndex] = useState<number | null>(null);
  const playback = useRef<AbortController | null>(null);

  useFocusEffect(
    useCallback(() => (isForeground ? () => playback.current?.abort() : undefined), [isForeground]),
  );

  function startPlayback(): void {
    const samples = synthesizeAudioGraph(
      scores.map((score) => ({
        total: score.total,
        isWeekStart: getWeekday(score.nightDate) === firstWeekday,
        isBest: score === best,
      })),
    );
    playback.current = new AbortController();
    setPlayingIndex(0);
    audio
      .playWav(encodeWav(samples, SAMPLE_RATE_HZ), {
        signal: playback.current.signal,
        onProgress: (positionMs) => setPlayingIndex(Math.floor(positionMs / POINT_DURATION_MS)),
      })
      .catch(() => showToast(t('place.timeline.playFailed')))
      .finally(() => setPlayingIndex(null));
  }

  return {
    playingIndex,
    togglePlayback: () => (playingIndex === null ? startPlayback() : playback.current?.abort()),
  };
}
