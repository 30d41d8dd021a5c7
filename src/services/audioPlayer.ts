import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

export interface Playback {
  uri: string;
  startSeconds: number;
  endSeconds: number;
  signal: AbortSignal;
  onProgress: (positionSeconds: number) => void;
}

export interface AudioPlayer {
  /** Resolves at `endSeconds`, at the end of the file, or when `signal` aborts. */
  playClip(playback: Playback): Promise<void>;
}

const STATUS_INTERVAL_MS = 250;

export const audioPlayer: AudioPlayer = {
  async playClip({ uri, startSeconds, endSeconds, signal, onProgress }) {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    if (signal.aborted) {
      return;
    }
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    try {
      await new Promise<void>((resolve, reject) => {
        let hasLoaded = false;

        // iOS may drop a seek that is made before the file has loaded.
        function startOnceLoaded(isLoaded: boolean): void {
          if (isLoaded && !hasLoaded) {
            hasLoaded = true;
            player
              .seekTo(startSeconds, 0, 0)
              .then(() => signal.aborted || player.play())
              .catch(reject);
          }
        }

        signal.addEventListener('abort', () => resolve());
        player.addListener('playbackStatusUpdate', (status) => {
          if (status.error) {
            reject(new Error(`Playback of uri=${uri} failed: ${status.error}`));
          } else if (status.didJustFinish || status.currentTime >= endSeconds) {
            resolve();
          } else if (status.playing) {
            onProgress(status.currentTime);
          } else {
            startOnceLoaded(status.isLoaded);
          }
        });
        startOnceLoaded(player.isLoaded);
      });
    } finally {
      // `remove` only unregisters the player; `release` frees the native one.
      player.pause();
      player.remove();
      player.release();
    }
  },
};
