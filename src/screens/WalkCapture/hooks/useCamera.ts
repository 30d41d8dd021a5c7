import { type RefObject, useState } from 'react';

import { useServices } from '../../../context/AppContext';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { CameraHandle } from '../../../services/CameraPreview';
import type { WalkSession } from '../session/WalkSession';

type CameraStatus = 'starting' | 'ready' | 'failed';

interface CameraControls {
  /** The `key` of the preview, which changes to restart the camera. */
  restartCount: number;
  status: CameraStatus;
  setStatus: (status: CameraStatus) => void;
  restartCamera: () => void;
  takePhoto: (locationTag: string) => Promise<void>;
}

export function useCamera(
  session: WalkSession,
  cameraRef: RefObject<CameraHandle | null>,
): CameraControls {
  const { haptics } = useServices();
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [restartCount, setRestartCount] = useState(0);

  function restartCamera(): void {
    setStatus('starting');
    setRestartCount((count) => count + 1);
  }

  const [takePhoto] = useAsyncAction(async (locationTag: string) => {
    if (!cameraRef.current) {
      return;
    }
    haptics.playImpact();
    try {
      await session.capturePhoto(cameraRef.current, locationTag);
    } catch (error) {
      // iOS refuses every capture that follows one that never settled.
      restartCamera();
      throw error;
    }
  }, 'Photo not taken');

  return { restartCount, status, setStatus, restartCamera, takePhoto };
}
