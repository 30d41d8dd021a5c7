import { keyValueStorage } from '../keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('a prefix reads only the values under it', async () => {
  await keyValueStorage.writeValue('users/1/operations/a', 'own');
  await keyValueStorage.writeValue('users/2/operations/a', 'other');

  expect(await keyValueStorage.readValuesByPrefix('users/1/')).toEqual(['own']);
});

test('a prefix without keys reads as empty', async () => {
  expect(await keyValueStorage.readValuesByPrefix('users/3/')).toEqual([]);
});
