import { setImmediate } from 'node:timers/promises';

import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { audioPlayer } from '../audioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

async function startClip() {
  const player = {
    isLoaded: false,
    addListener: jest.fn(),
    seekTo: jest.fn(async () => undefined),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player as never);
  const controller = new AbortController();
  const clip = { uri: 'file:///narration.m4a', startSeconds: 10, endSeconds: 20 };
  const outcome = audioPlayer
    .playClip({ ...clip, signal: controller.signal, onProgress: jest.fn() })
    .catch((error: Error) => error.message);
  await setImmediate();

  async function emitStatus(status: Partial<AudioStatus>) {
    player.addListener.mock.calls[0][1](status);
    await setImmediate();
  }

  return { player, controller, outcome, emitStatus };
}

test('narration plays with the ringer off', async () => {
  await startClip();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

test('the seek waits until the file has loaded', async () => {
  const { player, emitStatus } = await startClip();
  expect(player.seekTo).not.toHaveBeenCalled();

  await emitStatus({ isLoaded: true });

  expect(player.seekTo).toHaveBeenCalledWith(10, 0, 0);
  expect(player.play).toHaveBeenCalledTimes(1);
});

test.each([{ currentTime: 20.1 }, { didJustFinish: true }])(
  'status %j releases the player',
  async (status) => {
    const { player, emitStatus } = await startClip();

    await emitStatus(status);

    expect(player.release).toHaveBeenCalledTimes(1);
  },
);

test('an abort releases the player', async () => {
  const { player, controller, outcome } = await startClip();

  controller.abort();

  await outcome;
  expect(player.release).toHaveBeenCalledTimes(1);
});

test('an unreadable file rejects', async () => {
  const { outcome, emitStatus } = await startClip();

  await emitStatus({ error: 'Cannot open' });

  expect(await outcome).toBe('Playback of uri=file:///narration.m4a failed: Cannot open');
});
