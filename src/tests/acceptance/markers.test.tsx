import { screen } from '@testing-library/react-native';

import { pressButton } from '../interactions';
import { buildMarker } from '../records/markers';
import { TECH } from '../records/users';
import { launchOnMarkerDetail, launchOnMarkersTab } from '../steps/markerSteps';

test('acceptance 2: a project without markers shows the empty state and 0%', async () => {
  await launchOnMarkersTab({ markers: [] });

  expect(screen.getByText('No markers yet')).toBeOnTheScreen();
  expect(screen.getByText('Boise · 0% done')).toBeOnTheScreen();
});

test('acceptance 3: a tech advances wire_run to trimmed, and the timeline has the user and time', async () => {
  await launchOnMarkerDetail({ markers: [buildMarker({ phase: 'wire_run' })] }, TECH);

  await pressButton('Advance phase');

  expect(screen.getByLabelText('Phase: Trimmed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Timeline')).toHaveTextContent(/Trimmed.*Sam Kerr · Today, 2:10 PM/);
});

test.each(['box_set', 'wire_run'] as const)(
  'acceptance 4: a tech has no step-back control for a marker in %s',
  async (phase) => {
    await launchOnMarkerDetail({ markers: [buildMarker({ phase })] }, TECH);

    expect(screen.getByRole('button', { name: 'Advance phase' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Step back/ })).toBeNull();
  },
);
