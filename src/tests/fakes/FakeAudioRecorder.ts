import type { AudioRecorder } from '../../services/audioRecorder';

/** Records on Jest's clock. */
export class FakeAudioRecorder implements AudioRecorder {
  isOpen = false;
  private isInCall = false;
  private recordingCount = 0;
  private endsAtMs = 0;

  async startRecording(maxSeconds: number) {
    if (this.isInCall || this.isOpen) {
      throw new Error('The microphone is in use');
    }
    this.isOpen = true;
    this.recordingCount += 1;
    const uri = `file:///documents/recording-${this.recordingCount}.m4a`;
    const startedAtMs = Date.now();
    this.endsAtMs = startedAtMs + maxSeconds * 1000;
    const getStatus = () => ({
      isRecording: Date.now() < this.endsAtMs,
      durationSeconds: (Math.min(Date.now(), this.endsAtMs) - startedAtMs) / 1000,
      level: 0.5,
    });
    const stopRecording = async () => {
      this.isOpen = false;
      return { uri, durationSeconds: getStatus().durationSeconds };
    };
    return { getStatus, stopRecording };
  }

  /** Pauses the recording without an event, as iOS does. */
  beginCall() {
    this.isInCall = true;
    this.endsAtMs = Date.now();
  }

  endCall() {
    this.isInCall = false;
  }
}
