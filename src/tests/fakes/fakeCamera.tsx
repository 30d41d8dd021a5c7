import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { CameraPreviewProps } from '../../services/CameraPreview';

/** A camera component whose `takePhoto` mock a test can delay or fail. */
export function createFakeCamera() {
  const takePhoto = jest.fn(async () => 'file:///cache/walk-photo.jpg');

  function FakeCamera({ ref, isTorchOn, onReady }: CameraPreviewProps) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    const reportReady = useEffectEvent(onReady);
    useEffect(() => reportReady(), []);
    return <View aria-label={isTorchOn ? 'Camera with torch' : 'Camera'} />;
  }

  return Object.assign(FakeCamera, { takePhoto });
}
