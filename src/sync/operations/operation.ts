import type { QueueItem } from '../queueItem';
import { dailyLogOperations } from './dailyLogOperations';
import { markerOperations } from './markerOperations';
import type { MediaReference, OperationDefinition } from './operationDefinition';
import { rfiOperations } from './rfiOperations';
import { taskOperations } from './taskOperations';
import { walkOperations } from './walkOperations';

const DEFINITIONS = {
  ...rfiOperations,
  ...dailyLogOperations,
  ...markerOperations,
  ...taskOperations,
  ...walkOperations,
};

type OperationType = keyof typeof DEFINITIONS;

type OperationPayload<Type extends OperationType> = Parameters<
  (typeof DEFINITIONS)[Type]['listEntityIds']
>[0];

/** A field write of one of the defined types, with the payload of that type. */
export type Operation = {
  [Type in OperationType]: { type: Type; projectId: string; payload: OperationPayload<Type> };
}[OperationType];

export type PendingOp = QueueItem<Operation>;

export function getDefinition(operation: Operation): OperationDefinition<Operation['payload']> {
  return DEFINITIONS[operation.type];
}

export function listOperationMedia(operation: Operation): MediaReference[] {
  return getDefinition(operation).listMedia?.(operation.payload) ?? [];
}
