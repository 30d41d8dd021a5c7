import { Image } from 'expo-image';
import { type ReactNode, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';

import { takeSamplePhoto } from './samplePhotos';
import type { CameraPreviewProps } from '../../src/services/CameraPreview';

/** Shows a sample photo, and moves on to the next one when it is taken. */
export default function SampleCamera({ ref, onReady, onError }: CameraPreviewProps): ReactNode {
  const [uri, setUri] = useState(takeSamplePhoto);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      setUri(takeSamplePhoto());
      return uri;
    },
  }));
  return (
    <Image
      accessibilityLabel="Sample camera picture"
      source={{ uri }}
      onLoad={onReady}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
