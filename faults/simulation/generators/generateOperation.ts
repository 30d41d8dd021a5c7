import { dailyLogGenerators } from './dailyLogGenerators';
import type { GeneratorContext, OperationGenerators } from './generator';
import { markerGenerators } from './markerGenerators';
import { rfiGenerators } from './rfiGenerators';
import { taskGenerators } from './taskGenerators';
import { walkGenerators } from './walkGenerators';
import type { Operation } from '../../../src/sync/operations/operation';

// A new type of operation does not compile until it has a generator.
const GENERATORS: OperationGenerators = {
  ...dailyLogGenerators,
  ...markerGenerators,
  ...rfiGenerators,
  ...taskGenerators,
  ...walkGenerators,
};

export const OPERATION_TYPES = Object.keys(GENERATORS) as Operation['type'][];

const FREQUENT_TYPES = [
  'addRfiResponse',
  'addWalkMedia',
  'createDailyLog',
  'finishWalk',
  'recordMarkerEvents',
  'startWalk',
] as const;
const WEIGHTED_TYPES = [...OPERATION_TYPES, ...FREQUENT_TYPES, ...FREQUENT_TYPES];

/** Uses the first of `preferredTypes` that is possible, and otherwise a random type. */
export async function generateOperation(
  context: GeneratorContext,
  preferredTypes: Operation['type'][],
) {
  for (let index = 0; ; index += 1) {
    const type = preferredTypes[index] ?? context.random.drawItem(WEIGHTED_TYPES)!;
    const result = await GENERATORS[type](context);
    if (result) {
      const operation = { type, projectId: context.project.id, payload: result.payload };
      return { operation: operation as Operation, writes: result.writes };
    }
  }
}
