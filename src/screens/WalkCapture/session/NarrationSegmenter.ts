import { createStore, type StoreApi } from 'zustand/vanilla';

import { getCurrentTimestamp } from '../../../domain/dates';
import { MAX_WALK_NARRATION_SECONDS } from '../../../domain/limits';
import { NARRATION_SEGMENT_SECONDS } from '../../../domain/walks/walkCapture';
import type { AudioRecorder, RecordedAudio, Recording } from '../../../services/audioRecorder';
import { createMutex } from '../../../storage/mutex';

export type NarrationStatus = 'off' | 'recording' | 'interrupted' | 'limitReached';

export interface NarrationSegment extends RecordedAudio {
  /** The start of the segment. */
  takenAt: string;
}

interface NarrationState {
  status: NarrationStatus;
  /** All of the walk's narration, including the open segment. */
  elapsedSeconds: number;
  /** The latest input levels, oldest first. */
  levels: number[];
}

interface OpenSegment {
  recording: Recording;
  takenAt: string;
}

// iOS reports no event when a call pauses the recorder, so its status is polled.
const POLL_INTERVAL_MS = 100;
const RETRY_INTERVAL_MS = 2_000;
const LEVEL_COUNT = 7;

/** Records consecutive segments while it is enabled, and passes each closed one to `onSegment`. */
export class NarrationSegmenter {
  readonly store: StoreApi<NarrationState>;

  private readonly runExclusively = createMutex();
  private isEnabled = false;
  private openSegment: OpenSegment | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly recorder: AudioRecorder,
    private closedSeconds: number,
    /** Returns whether the segment was kept, and so counts toward the limit. */
    private readonly onSegment: (segment: NarrationSegment) => boolean,
  ) {
    this.store = createStore<NarrationState>(() => ({
      status: 'off',
      elapsedSeconds: closedSeconds,
      levels: Array<number>(LEVEL_COUNT).fill(0),
    }));
  }

  /** Disabling resolves once the open segment has been passed on. Never rejects. */
  setEnabled(isEnabled: boolean): Promise<void> {
    return this.runExclusively(() => {
      this.isEnabled = isEnabled;
      return this.updateStatus();
    });
  }

  private async updateStatus(): Promise<void> {
    clearTimeout(this.timer);
    const status = await this.advanceRecording().catch((): NarrationStatus =>
      this.isEnabled ? 'interrupted' : 'off',
    );
    this.store.setState({ status });
    if (status === 'recording' || status === 'interrupted') {
      this.timer = setTimeout(
        () => void this.runExclusively(() => this.updateStatus()),
        status === 'recording' ? POLL_INTERVAL_MS : RETRY_INTERVAL_MS,
      );
    }
  }

  private async advanceRecording(): Promise<NarrationStatus> {
    if (this.openSegment) {
      const { isRecording, durationSeconds, level } = this.openSegment.recording.getStatus();
      if (this.isEnabled && isRecording) {
        this.store.setState(({ levels }) => ({
          elapsedSeconds: this.closedSeconds + durationSeconds,
          levels: [...levels.slice(1), level],
        }));
        return 'recording';
      }
      const hasAudio = await this.closeSegment(this.openSegment);
      if (this.isEnabled && !hasAudio) {
        return 'interrupted';
      }
    }
    return this.openNextSegment();
  }

  private async closeSegment({ recording, takenAt }: OpenSegment): Promise<boolean> {
    this.openSegment = null;
    const audio = await recording.stopRecording();
    if (audio && this.onSegment({ ...audio, takenAt })) {
      this.closedSeconds += audio.durationSeconds;
    }
    this.store.setState({ elapsedSeconds: this.closedSeconds });
    return audio !== null;
  }

  private async openNextSegment(): Promise<NarrationStatus> {
    const remainingSeconds = Math.floor(MAX_WALK_NARRATION_SECONDS - this.closedSeconds);
    if (remainingSeconds <= 0) {
      return 'limitReached';
    }
    if (!this.isEnabled) {
      return 'off';
    }
    const maxSeconds = Math.min(NARRATION_SEGMENT_SECONDS, remainingSeconds);
    const recording = await this.recorder.startRecording(maxSeconds);
    this.openSegment = { recording, takenAt: getCurrentTimestamp() };
    return 'recording';
  }
}
