import { useEffect, useEffectEvent, useState } from 'react';

import { useAsyncAction } from './useAsyncAction';
import type { FormDraft } from './useFormDraft';
import { usePhotoImport } from './usePhotoImport';
import { useServices, useWorkspace } from '../context/AppContext';
import { MAX_ATTACHED_PHOTO_COUNT } from '../domain/limits';
import { deleteUnsavedPhotos } from '../sync/unsavedPhotos';

export type PhotoDraft = FormDraft<{ photoKeys: string[] }>;

interface PhotoSources {
  takePhoto: () => void;
  pickPhotos: () => void;
  removePhoto: (mediaId: string) => void;
  isImporting: boolean;
  isCameraDenied: boolean;
}

const FAILURE_TITLE = 'Photo not added';

/** Adds photos from the system camera or the library to a form's `photoKeys`. */
export function usePhotoSources({
  values,
  getLatestValues,
  updateValues,
}: PhotoDraft): PhotoSources {
  const { appLifecycle, permissions, photoPicker } = useServices();
  const workspace = useWorkspace();
  const importPhoto = usePhotoImport();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const remainingCount = MAX_ATTACHED_PHOTO_COUNT - values.photoKeys.length;

  async function attachPhotos(sourceUris: string[]): Promise<void> {
    for (const sourceUri of sourceUris.slice(0, remainingCount)) {
      const mediaId = await importPhoto(sourceUri);
      updateValues({ photoKeys: [...getLatestValues().photoKeys, mediaId] });
    }
  }

  function removePhoto(mediaId: string): void {
    updateValues({ photoKeys: getLatestValues().photoKeys.filter((id) => id !== mediaId) });
    void deleteUnsavedPhotos(workspace, [mediaId]);
  }

  const [takePhoto, isTaking] = useAsyncAction(async () => {
    const isGranted = await permissions.requestPermission('camera');
    setIsCameraDenied(!isGranted);
    if (isGranted) {
      await attachPhotos(await photoPicker.takePhoto());
    }
  }, FAILURE_TITLE);
  const [pickPhotos, isPicking] = useAsyncAction(
    async () => attachPhotos(await photoPicker.pickPhotos(remainingCount)),
    FAILURE_TITLE,
  );
  const [recoverPhotos] = useAsyncAction(
    async () => attachPhotos(await photoPicker.recoverPhotos()),
    FAILURE_TITLE,
  );

  const recoverOnMount = useEffectEvent(recoverPhotos);
  useEffect(() => void recoverOnMount(), []);

  useEffect(() => {
    async function recheckCamera(): Promise<void> {
      setIsCameraDenied(!(await permissions.checkPermission('camera').catch(() => false)));
    }
    if (isCameraDenied) {
      return appLifecycle.subscribe((state) => state === 'active' && void recheckCamera());
    }
  }, [appLifecycle, isCameraDenied, permissions]);

  return { takePhoto, pickPhotos, removePhoto, isImporting: isTaking || isPicking, isCameraDenied };
}
