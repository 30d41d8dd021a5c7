import { type NarrationSegment, NarrationSegmenter } from './NarrationSegmenter';
import { type WalkDependencies, WalkMediaWriter } from './WalkMediaWriter';
import { getCurrentTimestamp } from '../../../domain/dates';
import { MIN_WALK_NARRATION_SECONDS } from '../../../domain/walks/walkCapture';
import type { CameraHandle } from '../../../services/CameraPreview';
import type { PositionFix } from '../../../services/positionTracker';

const MAX_FIX_AGE_MS = 5 * 60_000;

interface NarrationConditions {
  isRequested: boolean;
  isInForeground: boolean;
  isSuspended: boolean;
}

/** One visit to the capture screen. Its writes outlive the screen, so unmounting loses nothing. */
export class WalkSession {
  readonly walkId: string;
  readonly writer: WalkMediaWriter;
  readonly narration: NarrationSegmenter;

  private conditions: NarrationConditions = {
    isRequested: false,
    isInForeground: true,
    isSuspended: false,
  };
  private hasMedia: boolean;
  private latestFix: PositionFix | null = null;
  private latestCapture: Promise<void> = Promise.resolve();

  constructor(
    private readonly dependencies: WalkDependencies,
    resumedWalkId: string | undefined,
    narrationSeconds: number,
  ) {
    const { audioRecorder, generateId } = dependencies.services;
    const isResumed = resumedWalkId !== undefined;
    this.walkId = resumedWalkId ?? generateId();
    this.hasMedia = isResumed;
    const walk = { id: this.walkId, startedAt: getCurrentTimestamp() };
    this.writer = new WalkMediaWriter(dependencies, walk, isResumed);
    this.narration = new NarrationSegmenter(audioRecorder, narrationSeconds, (segment) =>
      this.acceptSegment(segment),
    );
  }

  updateNarration(changes: Partial<NarrationConditions>): Promise<void> {
    this.conditions = { ...this.conditions, ...changes };
    const { isRequested, isInForeground, isSuspended } = this.conditions;
    return this.narration.setEnabled(isRequested && isInForeground && !isSuspended);
  }

  setPosition(fix: PositionFix): void {
    this.latestFix = fix;
  }

  /** Resolves as soon as the camera is free again; the writer then saves the photo. */
  capturePhoto(camera: CameraHandle, locationTag: string): Promise<void> {
    const id = this.dependencies.services.generateId();
    const metadata = { id, takenAt: getCurrentTimestamp(), locationTag, ...this.getCoordinates() };
    this.hasMedia = true;
    this.latestCapture = camera
      .takePhoto()
      .then((uri) => this.writer.addMedia({ ...metadata, kind: 'photo' }, uri));
    return this.latestCapture;
  }

  /**
   * Closes the open segment and waits for a photo in flight. Resolves to whether all media is saved.
   * Narration stays off until `resumeCapture`.
   */
  async suspendCapture(): Promise<boolean> {
    await Promise.allSettled([this.updateNarration({ isSuspended: true }), this.latestCapture]);
    return this.writer.flushMedia();
  }

  resumeCapture(): Promise<void> {
    return this.updateNarration({ isSuspended: false });
  }

  private acceptSegment({ uri, takenAt, durationSeconds }: NarrationSegment): boolean {
    const { fileStore, generateId } = this.dependencies.services;
    this.hasMedia ||= durationSeconds >= MIN_WALK_NARRATION_SECONDS;
    if (this.hasMedia) {
      const id = generateId();
      this.writer.addMedia({ id, kind: 'audio', takenAt, durationSeconds, locationTag: '' }, uri);
    } else {
      void fileStore.deleteTemporaryFile(uri);
    }
    return this.hasMedia;
  }

  private getCoordinates(): { lat: number; lng: number } | null {
    const fix = this.latestFix;
    const isCurrent = fix !== null && Date.now() - fix.timestampMs <= MAX_FIX_AGE_MS;
    return isCurrent ? { lat: fix.lat, lng: fix.lng } : null;
  }
}
