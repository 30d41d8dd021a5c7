import { createHash, randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/topology/paths';
import type { MediaKind, WalkMediaInput } from '../../src/api/generated/schema';
import { getCurrentTimestamp } from '../../src/domain/dates';

const SAMPLES: Record<MediaKind, Buffer> = {
  photo: readFileSync(path.join(ROOT_DIRECTORY, 'dev/samples/photos/horn-strobe.jpg')),
  audio: readFileSync(path.join(ROOT_DIRECTORY, 'dev/samples/narration.m4a')),
};
const NARRATION_SECONDS = 30;

/** Each file is unique: it ends with a random MP4 `free` box, which JPEG decoders ignore too. */
export function createSampleMedia(kind: MediaKind, paddingByteCount = 32) {
  const padding = randomBytes(paddingByteCount);
  padding.writeUInt32BE(paddingByteCount);
  padding.write('free', 4);
  return Buffer.concat([SAMPLES[kind], padding]);
}

export function calculateSha256(content: Uint8Array) {
  return createHash('sha256').update(content).digest('hex');
}

export function buildWalkMediaInput(id: string, kind: MediaKind): WalkMediaInput {
  const durationSeconds = kind === 'audio' ? NARRATION_SECONDS : null;
  return { id, kind, takenAt: getCurrentTimestamp(), durationSeconds, locationTag: 'Level 2' };
}
