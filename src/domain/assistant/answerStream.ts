import type { AssistantSocketEvents, MessageRecord } from '../../api/generated/schema';

export type StreamEvent = {
  [Name in keyof AssistantSocketEvents]: AssistantSocketEvents[Name] & { name: Name };
}[keyof AssistantSocketEvents];

/** Returns undefined if an earlier event is missing, so that the message must be fetched. */
export function applyStreamEvent(
  message: MessageRecord,
  event: StreamEvent,
): MessageRecord | undefined {
  const { sequence } = event;
  if (sequence <= message.sequence) {
    return message;
  }
  if (event.name === 'done' || event.name === 'error') {
    return event.message;
  }
  if (sequence > message.sequence + 1) {
    return undefined;
  }
  switch (event.name) {
    case 'thinking':
      return { ...message, sequence, thinking: message.thinking + event.delta };
    case 'answer':
      return { ...message, sequence, text: message.text + event.delta };
    case 'sources':
      return { ...message, sequence, sources: event.sources, webSearch: event.webSearch };
  }
}

export function findStreamingAnswer(messages: MessageRecord[]): MessageRecord | undefined {
  return messages.find(({ status }) => status === 'streaming');
}
