import { useFocusEffect } from '@react-navigation/native';
import { createContext, type ReactNode, useCallback, useRef, useState } from 'react';

import { buildMediaUrl } from '../../../api/endpoints/media';
import { getErrorMessage } from '../../../api/errorMessages';
import type { WalkMediaRecord } from '../../../api/generated/schema';
import { getFailureCode } from '../../../api/RequestError';
import { useServices, useWorkspace } from '../../../context/AppContext';
import { type NarrationClip, sumClipSeconds } from '../../../domain/reports/narrationClips';
import { showWarningNotice } from '../../../hooks/notices';
import { buildMediaPath, MEDIA_FORMATS } from '../../../storage/storagePaths';

interface Props {
  /** In capture order. */
  media: WalkMediaRecord[];
  children: ReactNode;
}

interface NarrationPlayer {
  media: WalkMediaRecord[];
  /** `id` tells which button started it. */
  playback: { id: string; remainingSeconds: number } | null;
  playClips: (id: string, clips: NarrationClip[]) => Promise<void>;
  stopPlayback: () => void;
}

export const NarrationContext = createContext<NarrationPlayer | null>(null);

/** Plays one narration at a time, across its segments, until the screen is left. */
export default function NarrationProvider({ media, children }: Props): ReactNode {
  const { audioPlayer, fileStore } = useServices();
  const { userId, viewedFiles } = useWorkspace();
  const [playback, setPlayback] = useState<NarrationPlayer['playback']>(null);
  const controllerRef = useRef<AbortController>(undefined);

  const stopPlayback = useCallback(() => {
    controllerRef.current?.abort();
    setPlayback(null);
  }, []);
  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  async function loadAudioUri(mediaId: string): Promise<string> {
    const localUri = await fileStore.getFileUri(buildMediaPath(userId, mediaId, 'audio'));
    const url = buildMediaUrl(mediaId, 'original');
    return localUri ?? viewedFiles.loadFileUri(url, MEDIA_FORMATS.audio.extension);
  }

  // One unreadable segment must not hide those after it, so only a network failure stops playback.
  function reportFailure(error: unknown): void {
    showWarningNotice('Couldn’t play the narration', getErrorMessage(error));
    if (getFailureCode(error) === 'unreachable') {
      stopPlayback();
    }
  }

  async function playClips(id: string, clips: NarrationClip[]): Promise<void> {
    stopPlayback();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    for (const [index, { mediaId, startSeconds, endSeconds }] of clips.entries()) {
      const laterSeconds = sumClipSeconds(clips.slice(index + 1));
      const onProgress = (positionSeconds: number): void =>
        setPlayback({ id, remainingSeconds: laterSeconds + endSeconds - positionSeconds });
      onProgress(startSeconds);
      try {
        const uri = await loadAudioUri(mediaId);
        await audioPlayer.playClip({ uri, startSeconds, endSeconds, signal, onProgress });
      } catch (error) {
        if (!signal.aborted) {
          reportFailure(error);
        }
      }
      if (signal.aborted) {
        return;
      }
    }
    stopPlayback();
  }

  return (
    <NarrationContext value={{ media, playback, playClips, stopPlayback }}>
      {children}
    </NarrationContext>
  );
}
