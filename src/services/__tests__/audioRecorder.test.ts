import { AudioModule } from 'expo-audio';
import { Platform } from 'react-native';

import { audioRecorder } from '../audioRecorder';

const URI = 'file:///documents/recording.m4a';

const mockFile = { uri: URI, exists: true, size: 0, delete: jest.fn() };
const mockRecorder = {
  uri: URI,
  isRecording: true,
  prepareToRecordAsync: jest.fn(async () => undefined),
  record: jest.fn(),
  getStatus: jest.fn(),
  stop: jest.fn(async () => undefined),
  release: jest.fn(),
};

jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  RecordingPresets: {
    HIGH_QUALITY: { ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4' } },
  },
  setAudioModeAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockFile.size = 1000;
  mockRecorder.getStatus.mockReturnValue({ durationMillis: 30_000 });
});

test('a segment is prepared with full options, so that it gets its own file', async () => {
  await audioRecorder.startRecording(120);

  expect(mockRecorder.prepareToRecordAsync).toHaveBeenCalledWith(
    expect.objectContaining({ directory: 'document', numberOfChannels: 1 }),
  );
  expect(mockRecorder.record).toHaveBeenCalledWith({ forDuration: 120 });
});

test('the native recorder is constructed with the options of its platform', async () => {
  await audioRecorder.startRecording(120);

  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({ outputFormat: Platform.OS === 'ios' ? 'aac ' : 'mpeg4' }),
  );
});

test('the duration survives the recorder stopping by itself', async () => {
  const recording = await audioRecorder.startRecording(30);
  recording.getStatus();
  mockRecorder.getStatus.mockReturnValue({ durationMillis: 0 });

  expect(await recording.stopRecording()).toEqual({ uri: URI, durationSeconds: 30 });
});

test('an empty file is deleted instead of returned', async () => {
  const recording = await audioRecorder.startRecording(120);
  mockFile.size = 0;

  expect(await recording.stopRecording()).toBeNull();
  expect(mockFile.delete).toHaveBeenCalled();
});

test('a recorder that cannot be prepared is released', async () => {
  mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('Session is busy'));

  await expect(audioRecorder.startRecording(120)).rejects.toThrow('Session is busy');
  expect(mockRecorder.release).toHaveBeenCalled();
});

test.each([
  [-160, 0],
  [undefined, 0],
  [0, 1],
])('metering=%s is level %d', async (metering, expectedLevel) => {
  const recording = await audioRecorder.startRecording(120);
  mockRecorder.getStatus.mockReturnValue({ durationMillis: 0, metering });

  expect(recording.getStatus().level).toBe(expectedLevel);
});
