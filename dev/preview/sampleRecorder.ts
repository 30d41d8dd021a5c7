import { Asset } from 'expo-asset';

import type { AudioRecorder } from '../../src/services/audioRecorder';

const { uri } = Asset.fromModule(require('../samples/narration.m4a'));

/** Yields the sample narration for every recording, with a level that resembles speech. */
export const sampleRecorder: AudioRecorder = {
  async startRecording(maxSeconds) {
    const startedAtMs = Date.now();
    const getDuration = (): number => Math.min(maxSeconds, (Date.now() - startedAtMs) / 1000);
    return {
      getStatus: () => ({
        isRecording: getDuration() < maxSeconds,
        durationSeconds: getDuration(),
        level: Math.abs(Math.sin(getDuration() * 11)),
      }),
      stopRecording: async () => ({ uri, durationSeconds: getDuration() }),
    };
  },
};
