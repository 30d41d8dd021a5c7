import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, pressButton } from '../../../tests/interactions';
import { buildMarkerEvent } from '../../../tests/records/markers';
import { launchOnMarkerDetail } from '../../../tests/steps/markerSteps';

function launchWithPhotos() {
  return launchOnMarkerDetail({
    markerEvents: [buildMarkerEvent({ photoKeys: ['photo-1', 'photo-2'] })],
  });
}

test('the viewer opens at the tapped photo', async () => {
  await launchWithPhotos();

  await pressButton('Open photo 2 of 2');

  expect(screen.getByLabelText('Photo 2 of 2').props.source[0].uri).toMatch(/photo-2_display$/);
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

test('a swipe to the left shows the next photo', async () => {
  await launchWithPhotos();
  await pressButton('Open photo 1 of 2');

  fireGestureHandler(getByGestureTestId('pan'), [{ translationX: 0 }, { translationX: -120 }]);
  await advanceTime();

  expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
});

test('without signal the viewer shows the thumbnail and says so', async () => {
  const phone = await launchWithPhotos();
  await phone.setOnline(false);

  await pressButton('Open photo 1 of 2');

  expect(screen.getByLabelText('Photo 1 of 2').props.source[0].uri).toMatch(/thumbnail$/);
  expect(screen.getByText('Full size needs signal')).toBeOnTheScreen();
});
