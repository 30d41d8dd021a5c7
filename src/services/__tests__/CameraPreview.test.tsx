import { render } from '@testing-library/react-native';
import { createRef } from 'react';

import CameraPreview, { type CameraHandle } from '../CameraPreview';

const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => ({
  CameraView({ ref }: { ref: unknown }) {
    const { useImperativeHandle } = jest.requireActual('react');
    useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
    return null;
  },
}));

function renderCamera() {
  const ref = createRef<CameraHandle>();
  render(<CameraPreview ref={ref} isTorchOn={false} onReady={jest.fn()} onError={jest.fn()} />);
  return ref.current!;
}

test('takePhoto resolves to the URI of the picture', async () => {
  mockTakePicture.mockResolvedValue({ uri: 'file:///cache/photo.jpg' });

  expect(await renderCamera().takePhoto()).toBe('file:///cache/photo.jpg');
});

test('a capture that never settles times out', async () => {
  jest.useFakeTimers();
  mockTakePicture.mockReturnValue(new Promise(() => undefined));
  const capture = renderCamera().takePhoto();

  jest.advanceTimersByTime(10_000);

  await expect(capture).rejects.toThrow('CAPTURE_TIMEOUT_MS=10000');
});
