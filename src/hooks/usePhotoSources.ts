import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAsyncAction } from './useAsyncAction';
import { usePhotoImport } from './usePhotoImport';
import { useServices, useWorkspace } from '../context/AppContext';
import { MAX_ATTACHED_PHOTO_COUNT } from '../domain/limits';

interface PhotoSources {
  takePhoto: () => void;
  pickPhotos: () => void;
  removePhoto: (mediaId: string) => void;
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
  const { syncEngine } = useWorkspace();
  const importPhoto = usePhotoImport();
  const importedIdsRef = useRef(new Set<string>());
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const remainingCount = MAX_ATTACHED_PHOTO_COUNT - photoKeys.length;

  async function attachPhotos(sourceUris: string[]): Promise<void> {
    let nextPhotoKeys = photoKeys;
    for (const sourceUri of sourceUris.slice(0, remainingCount)) {
      const mediaId = await importPhoto(sourceUri);
      importedIdsRef.current.add(mediaId);
      nextPhotoKeys = [...nextPhotoKeys, mediaId];
      onChange(nextPhotoKeys);
    }
  }

  function removePhoto(mediaId: string): void {
    onChange(photoKeys.filter((photoKey) => photoKey !== mediaId));
    // A photo that the form opened with may belong to a saved record. A leftover file loses nothing.
    if (importedIdsRef.current.has(mediaId)) {
      syncEngine.discardMedia({ id: mediaId, kind: 'photo' }).catch(() => undefined);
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

  return { takePhoto, pickPhotos, removePhoto, isImporting: isTaking || isPicking, isCameraDenied };
}
