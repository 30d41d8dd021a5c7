import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { wakeLock } from '../wakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

test('releasing deactivates the tag that was activated', () => {
  const releaseLock = wakeLock.acquireLock();

  releaseLock();

  const [tag] = jest.mocked(activateKeepAwakeAsync).mock.calls[0];
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});
