import { buildAnswer } from '../../../tests/records/assistant';
import { applyStreamEvent } from '../answerStream';

const ANSWER = buildAnswer({ status: 'streaming', text: 'Turn on', sequence: 4 });
const IDS = { conversationId: ANSWER.conversationId, messageId: ANSWER.id };

function applyDelta(sequence: number) {
  return applyStreamEvent(ANSWER, { ...IDS, name: 'answer', delta: ' 1', sequence });
}

test('the next delta is appended', () => {
  expect(applyDelta(5)).toMatchObject({ text: 'Turn on 1', sequence: 5 });
});

test('a delta that the message already includes changes nothing', () => {
  expect(applyDelta(4)).toBe(ANSWER);
});

test('a delta after a sequence gap is not applied', () => {
  expect(applyDelta(6)).toBeUndefined();
});

test('an end event applies after a sequence gap', () => {
  const message = buildAnswer({ sequence: 9 });

  expect(applyStreamEvent(ANSWER, { ...IDS, name: 'done', sequence: 9, message })).toBe(message);
});
