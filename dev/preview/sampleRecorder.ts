import { Asset } from 'expo-asset';

import type { AudioRecorder } from '../../src/services/audioRecorder';

const BUSY_MICROPHONE_KEY = 'preview.isMicrophoneBusy';

const { uri } = Asset.fromModule(require('../samples/narration.m4a'));

/** Yields the sample narration for every recording, with a level that resembles speech. */
export const sampleRecorder: AudioRecorder = {
  async startRecording(maxSeconds) {
    if (localStorage.getItem(BUSY_MICROPHONE_KEY)) {
      throw new Error(`${BUSY_MICROPHONE_KEY} is set in localStorage`);
    }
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
