import { createAudioPlayer } from 'expo-audio';

import { createDeviceAudio } from './audio';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), createAudioPlayer: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: jest.fn(() => ({ uri: 'file:///cache/playback.wav', create: jest.fn(), write: jest.fn() })),
}));

function startPlayback() {
  const player = {
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    addListener: jest.fn(),
    removeAllListeners: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player as never);
  const controller = new AbortController();
  const onProgress = jest.fn();
  const playback = createDeviceAudio().playWav(new Uint8Array(44), { signal: controller.signal, onProgress });
  async function emitStatus(status: object) {
    await Promise.resolve();
    player.addListener.mock.calls[0][1](status);
  }
  return { player, controller, onProgress, playback, emitStatus };
}

test('a playback reports its position, and releases the player at its end', async () => {
  const { player, onProgress, playback, emitStatus } = startPlayback();

  await emitStatus({ currentTime: 1.5 });
  await emitStatus({ didJustFinish: true });
  await playback;

  expect(onProgress.mock.calls).toEqual([[1500]]);
  expect(player.remove).toHaveBeenCalled();
});

test('an abort pauses the player', async () => {
  const { player, controller, playback, emitStatus } = startPlayback();
  await emitStatus({ currentTime: 0 });

  controller.abort();
  await playback;

  expect(player.pause).toHaveBeenCalled();
});

test('an abort before the audio session is ready plays nothing', async () => {
  const { player, controller, playback } = startPlayback();

  controller.abort();
  await playback;

  expect(player.play).not.toHaveBeenCalled();
});

test('a player error rejects the playback', async () => {
  const { playback, emitStatus } = startPlayback();

  await emitStatus({ error: 'decoder failure' });

  await expect(playback).rejects.toThrow('decoder failure');
});
