import { FakeAudioRecorder } from '../../../tests/fakes/FakeAudioRecorder';
import { type NarrationSegment, NarrationSegmenter } from '../session/NarrationSegmenter';

async function startSegmenter(recordedSeconds = 0) {
  const recorder = new FakeAudioRecorder();
  const segments: NarrationSegment[] = [];
  const segmenter = new NarrationSegmenter(recorder, recordedSeconds, (segment) => {
    segments.push(segment);
    return true;
  });
  await segmenter.setEnabled(true);
  const listDurations = () => segments.map(({ durationSeconds }) => durationSeconds);
  return { recorder, segmenter, segments, listDurations };
}

function advanceSeconds(seconds: number) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

test('a segment closes every 2 minutes and carries its start time', async () => {
  const { segments } = await startSegmenter();

  await advanceSeconds(250);

  expect(segments).toMatchObject([
    { durationSeconds: 120, takenAt: new Date(2027, 0, 8, 14, 10).toISOString() },
    { durationSeconds: 120, takenAt: new Date(2027, 0, 8, 14, 12).toISOString() },
  ]);
});

test('disabling closes the open segment and releases the microphone', async () => {
  const { recorder, segmenter, listDurations } = await startSegmenter();
  await advanceSeconds(30);

  await segmenter.setEnabled(false);

  expect(listDurations()).toEqual([30]);
  expect(recorder.isOpen).toBe(false);
});

test('disabling and enabling at once still starts a new segment', async () => {
  const { recorder, segmenter, listDurations } = await startSegmenter();
  await advanceSeconds(30);

  await Promise.all([segmenter.setEnabled(false), segmenter.setEnabled(true)]);

  expect(listDurations()).toEqual([30]);
  expect(recorder.isOpen).toBe(true);
});

test('a call closes the segment', async () => {
  const { recorder, segmenter, listDurations } = await startSegmenter();
  await advanceSeconds(30);

  recorder.beginCall();
  await advanceSeconds(20);

  expect(listDurations()).toEqual([30]);
  expect(segmenter.store.getState().status).toBe('interrupted');
});

test('a new segment starts after the call', async () => {
  const { recorder, segmenter } = await startSegmenter();
  recorder.beginCall();
  await advanceSeconds(20);

  recorder.endCall();
  await advanceSeconds(2);

  expect(segmenter.store.getState().status).toBe('recording');
});

test('narration stops at 60 minutes, counting what a resumed walk already has', async () => {
  const { segmenter, listDurations } = await startSegmenter(57 * 60);

  await advanceSeconds(300);

  expect(listDurations()).toEqual([120, 60]);
  expect(segmenter.store.getState().status).toBe('limitReached');
});
