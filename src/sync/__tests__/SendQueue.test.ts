import { RequestError } from '../../api/RequestError';
import { FakeKeyValueStorage } from '../../tests/fakes/FakeStorage';
import { loadQueueStore } from '../queueStore';
import { SendQueue } from '../SendQueue';

const UNREACHABLE = new RequestError('unreachable', 'Simulated timeout');
const REFUSAL = new RequestError('record_deleted', 'Simulated refusal');

/** An item's content is its entity ids. */
async function createQueue(storage = new FakeKeyValueStorage()) {
  const sendItem = jest.fn(async (_item) => undefined);
  const canSend = jest.fn(() => true);
  const store = await loadQueueStore<string[]>(storage, 'queue/');
  const queue = new SendQueue(
    store,
    { sendItem, listEntityIds: (ids) => ids },
    { canSend, onDrained: jest.fn() },
  );
  const listSentIds = () => sendItem.mock.calls.map(([item]) => item.id);
  return { queue, sendItem, canSend, listSentIds, getItems: () => store.getState().items };
}

test('a failing item is retried after 5 s, 30 s and then every 5 min', async () => {
  const { queue, sendItem } = await createQueue();
  const startTime = Date.now();
  const sendSeconds: number[] = [];
  sendItem.mockImplementation(async () => {
    sendSeconds.push((Date.now() - startTime) / 1000);
    throw UNREACHABLE;
  });

  await queue.enqueueItem('first', []);
  await jest.advanceTimersByTimeAsync(700_000);

  expect(sendSeconds).toEqual([0, 5, 35, 335, 635]);
});

test('a failing item delays only the items that depend on its entity', async () => {
  const { queue, sendItem, listSentIds } = await createQueue();
  sendItem.mockRejectedValueOnce(UNREACHABLE);

  await queue.enqueueItem('failing', ['a']);
  await queue.enqueueItem('same-entity', ['a', 'b']);
  await queue.enqueueItem('transitive', ['b']);
  await queue.enqueueItem('independent', ['c']);
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentIds()).toEqual(['failing', 'independent']);
});

test('a refused item is kept and not retried', async () => {
  const { queue, sendItem, getItems } = await createQueue();
  sendItem.mockRejectedValue(REFUSAL);

  await queue.enqueueItem('first', []);
  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(sendItem).toHaveBeenCalledTimes(1);
  expect(getItems()).toMatchObject([{ status: 'refused', failureCode: 'record_deleted' }]);
});

test('a failure while known to be offline counts no attempt', async () => {
  const { queue, sendItem, canSend, getItems } = await createQueue();
  sendItem.mockImplementation(async () => {
    canSend.mockReturnValue(false);
    throw UNREACHABLE;
  });

  await queue.enqueueItem('first', []);
  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(getItems()).toMatchObject([{ attempts: 0 }]);
});

test('flushing skips the retry delay', async () => {
  const { queue, sendItem, getItems } = await createQueue();
  sendItem.mockRejectedValueOnce(UNREACHABLE);
  await queue.enqueueItem('first', []);
  await jest.advanceTimersByTimeAsync(0);

  await queue.flushItems();

  expect(getItems()).toMatchObject([{ status: 'confirmed' }]);
});

test.each([
  [4_999, []],
  [5_000, ['first']],
])('an undo after %i ms leaves %j sent', async (elapsedMs, expectedIds) => {
  const { queue, listSentIds } = await createQueue();
  await queue.enqueueItem('first', [], 5_000);
  await jest.advanceTimersByTimeAsync(elapsedMs);

  await queue.undoItem('first');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(listSentIds()).toEqual(expectedIds);
});

test('items keep their creation order across a restart', async () => {
  const storage = new FakeKeyValueStorage();
  const offlineRun = await createQueue(storage);
  offlineRun.canSend.mockReturnValue(false);
  await offlineRun.queue.enqueueItem('z', []);
  await offlineRun.queue.enqueueItem('a', []);
  jest
    .spyOn(storage, 'readValuesByPrefix')
    .mockResolvedValue([...storage.values.values()].reverse());
  const { queue, listSentIds } = await createQueue(storage);

  await queue.flushItems();

  expect(listSentIds()).toEqual(['z', 'a']);
});

test('an item that cannot be stored is neither listed nor sent', async () => {
  const storage = new FakeKeyValueStorage();
  const { queue, sendItem, getItems } = await createQueue(storage);
  storage.failsWrites = true;

  await expect(queue.enqueueItem('first', [])).rejects.toThrow();

  expect(getItems()).toEqual([]);
  expect(sendItem).not.toHaveBeenCalled();
});
