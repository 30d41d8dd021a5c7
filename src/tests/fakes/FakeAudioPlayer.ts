import type { AudioPlayer, Playback } from '../../services/audioPlayer';

/** Each clip takes its length on the fake clock. */
export class FakeAudioPlayer implements AudioPlayer {
  readonly playbacks: Playback[] = [];

  playClip(playback: Playback) {
    this.playbacks.push(playback);
    return new Promise<void>((resolve) => {
      setTimeout(resolve, (playback.endSeconds - playback.startSeconds) * 1000);
      playback.signal.addEventListener('abort', () => resolve());
    });
  }
}
