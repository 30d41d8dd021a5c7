import { CameraView } from 'expo-camera';
import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

export interface CameraHandle {
  /** Resolves to the URI of a temporary JPEG. iOS rejects a second call while one is pending. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** `takePhoto` fails until this is called. */
  onReady: () => void;
  onError: () => void;
}

const CAPTURE_TIMEOUT_MS = 10_000;

/** Fills its parent with the picture of the back camera. */
export default function CameraPreview({
  ref,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto(cameraRef.current) }), []);
  return (
    <CameraView
      ref={cameraRef}
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

async function takePhoto(camera: CameraView | null): Promise<string> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // A capture that is interrupted by backgrounding may never settle.
  const timeout = new Promise<undefined>((resolve) => {
    timer = setTimeout(() => resolve(undefined), CAPTURE_TIMEOUT_MS);
  });
  // The shutter sound would be recorded in the narration.
  const capture = camera?.takePictureAsync({ quality: 0.9, shutterSound: false });
  const picture = await Promise.race([capture, timeout]).finally(() => clearTimeout(timer));
  if (!picture) {
    throw new Error(`No picture within CAPTURE_TIMEOUT_MS=${CAPTURE_TIMEOUT_MS}`);
  }
  return picture.uri;
}
