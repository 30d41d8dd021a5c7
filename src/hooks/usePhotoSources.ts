import { useEffect, useEffectEvent, useState } from 'react';

import { useAsyncAction } from './useAsyncAction';
import { usePhotoImport } from './usePhotoImport';
import { useServices } from '../context/AppContext';
import { MAX_ATTACHED_PHOTO_COUNT } from '../domain/limits';

interface PhotoSources {
  takePhoto: () => void;
  pickPhotos: () => void;
  isImporting: boolean;
  isCameraDenied: boolean;
}

const FAILURE_TITLE = 'Photo not added';

/** Adds photos from the system camera or the library to a form's `photoKeys`. */
export function usePhotoSources(
  photoKeys: string[],
  onChange: (photoKeys: string[]) => void,
): PhotoSources {
  const { permissions, photoPicker } = useServices();
  const importPhoto = usePhotoImport();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const remainingCount = MAX_ATTACHED_PHOTO_COUNT - photoKeys.length;

  async function attachPhotos(sourceUris: string[]): Promise<void> {
    let nextPhotoKeys = photoKeys;
    for (const sourceUri of sourceUris.slice(0, remainingCount)) {
      nextPhotoKeys = [...nextPhotoKeys, await importPhoto(sourceUri)];
      onChange(nextPhotoKeys);
    }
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

  return { takePhoto, pickPhotos, isImporting: isTaking || isPicking, isCameraDenied };
}
