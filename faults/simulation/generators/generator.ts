import type { MediaKind, UserProfile } from '../../../src/api/generated/schema';
import type { ProjectData } from '../../../src/domain/projectData';
import type { Operation } from '../../../src/sync/operations/operation';
import type { RecordWrite } from '../RunLog';
import type { SeededRandom } from '../SeededRandom';

const RECENT_RECORD_COUNT = 8;

export interface GeneratorContext {
  random: SeededRandom;
  user: UserProfile;
  /** As this phone shows it, which may be outdated. */
  project: ProjectData;
  at: string;
  /** The walks that were started on this phone. */
  ownWalkIds: Set<string>;
  captureMedia(kind: MediaKind): Promise<string>;
}

/** A generator resolves to undefined when the screens would not offer its operation. */
export type OperationGenerators = {
  [Variant in Operation as Variant['type']]: (
    context: GeneratorContext,
  ) => Promise<{ payload: Variant['payload']; writes: RecordWrite[] } | undefined>;
};

/** Users concentrate on few records, so that their changes conflict. */
export function drawRecentRecord<Item>(random: SeededRandom, records: Item[]) {
  return random.drawItem(records.slice(-RECENT_RECORD_COUNT));
}

export function drawText(random: SeededRandom) {
  return `“Text” ${random.drawInteger(1e9)} 🔥`;
}

export function drawPoint(random: SeededRandom) {
  return { x: random.drawFraction(), y: random.drawFraction() };
}

export async function drawPhotoKeys({ random, captureMedia }: GeneratorContext) {
  return random.drawBoolean(0.15) ? [await captureMedia('photo')] : [];
}
