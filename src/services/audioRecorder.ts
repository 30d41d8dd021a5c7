import {
  AudioModule,
  type RecordingOptions,
  RecordingPresets,
  setAudioModeAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

interface RecordingStatus {
  /** False once `maxSeconds` is reached, and while the system has paused it for a call. */
  isRecording: boolean;
  durationSeconds: number;
  /** The input level, from 0 to 1. */
  level: number;
}

export interface RecordedAudio {
  uri: string;
  durationSeconds: number;
}

export interface Recording {
  getStatus(): RecordingStatus;
  /** Resolves to null if nothing usable was recorded. */
  stopRecording(): Promise<RecordedAudio | null>;
}

export interface AudioRecorder {
  /** Records to a new file. Rejects while the microphone is unavailable. */
  startRecording(maxSeconds: number): Promise<Recording>;
}

type NativeRecorder = InstanceType<typeof AudioModule.AudioRecorder>;

const SILENCE_DECIBELS = -55;
// Android leaves an invalid file if it is stopped before the encoder has produced a frame.
const MIN_DURATION_SECONDS = 0.5;

const OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  directory: 'document',
  isMeteringEnabled: true,
};

export const audioRecorder: AudioRecorder = {
  async startRecording(maxSeconds) {
    await setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    // useAudioRecorder would release the recorder on unmount, before its file is complete.
    // Unlike that hook, the constructor expects the platform's options at the top level.
    const recorder = new AudioModule.AudioRecorder({
      ...OPTIONS,
      ...(Platform.OS === 'ios' ? OPTIONS.ios : OPTIONS.android),
    });
    try {
      await recorder.prepareToRecordAsync(OPTIONS);
      recorder.record({ forDuration: maxSeconds });
    } catch (error) {
      recorder.release();
      throw error;
    }
    return createRecording(recorder);
  },
};

function createRecording(recorder: NativeRecorder): Recording {
  const file = new File(recorder.uri ?? '');
  let durationSeconds = 0;

  function getStatus(): RecordingStatus {
    const { durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
    // The native duration returns to 0 when the recorder stops by itself.
    durationSeconds = Math.max(durationSeconds, durationMillis / 1000);
    const level = Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS));
    return { isRecording: recorder.isRecording, durationSeconds, level };
  }

  async function stopRecording(): Promise<RecordedAudio | null> {
    const audio = { uri: file.uri, durationSeconds: getStatus().durationSeconds };
    // The file may be usable even if this fails, so its size decides.
    await recorder.stop().catch(() => undefined);
    recorder.release();
    if (file.size > 0 && audio.durationSeconds >= MIN_DURATION_SECONDS) {
      return audio;
    }
    if (file.exists) {
      file.delete();
    }
    return null;
  }

  return { getStatus, stopRecording };
}
