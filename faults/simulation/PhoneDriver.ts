import { FaultyPhone, type SimulationContext } from './FaultyPhone';
import { generateOperation, OPERATION_TYPES } from './generators/generateOperation';
import { SeededRandom } from './SeededRandom';
import type { MediaKind } from '../../src/api/generated/schema';
import { RequestError } from '../../src/api/RequestError';
import { getCurrentTimestamp } from '../../src/domain/dates';
import type { Operation } from '../../src/sync/operations/operation';
import { deleteCachedFiles } from '../../src/sync/storageUsage';
import { SimulatedStorageError } from '../../src/tests/fakes/FakeStorage';
import { listRefusedEntries } from '../support/phoneState';
import { calculateSha256, createSampleMedia } from '../support/sampleMedia';

const PROJECT_NAMES = ['Cedar Ridge Medical', 'Harbor Point Garage'];
const UNDO_DELAY_MS = 5_000;
const MAX_SIGN_IN_ATTEMPT_COUNT = 50;

/** Acts as the users who share one phone, and logs what the app tells them. */
export class PhoneDriver {
  readonly phone: FaultyPhone;
  readonly random: SeededRandom;

  private readonly ownWalkIds = new Set<string>();
  private readonly unusedTypes = new Set(OPERATION_TYPES);

  /** The first of `emails` is the current user. */
  constructor(
    private readonly context: SimulationContext,
    name: string,
    private readonly emails: [string, string],
  ) {
    this.phone = new FaultyPhone(context, name);
    this.random = new SeededRandom(`${context.seed}/${name}/user`);
  }

  async ensureSignedIn() {
    for (let attemptCount = 0; !this.phone.app.workspace; attemptCount += 1) {
      if (attemptCount === MAX_SIGN_IN_ATTEMPT_COUNT) {
        throw new Error(`email=${this.emails[0]} failed to sign in ${attemptCount} times`);
      }
      if (this.phone.network.state === 'down') {
        this.phone.setAirplaneMode(false);
      }
      await this.phone.signIn(this.emails[0]).catch(ignoreInjectedError);
    }
  }

  /** Signing out deletes the cache. A user whose session expired leaves it behind. */
  async switchUser({ deletesCache }: { deletesCache: boolean }) {
    const { app, fileStore, workspace } = this.phone;
    await app.sessionStore.getState().signOut().catch(ignoreInjectedError);
    if (deletesCache) {
      await deleteCachedFiles(fileStore, workspace.userId, workspace);
    }
    this.emails.reverse();
    await this.ensureSignedIn();
  }

  /** Resolves to false if the operation was not shown as saved, or was undone. */
  async saveRandomOperation() {
    return (await this.generateAndSaveOperation().catch(ignoreInjectedError)) ?? false;
  }

  /** A refused operation blocks later ones on the same record until the user deals with it. */
  async discardRefusedEntries() {
    const { syncEngine } = this.phone.workspace;
    for (const { id, queueName, failureCode } of listRefusedEntries(this.phone)) {
      this.context.runLog.refusalCodes.set(id, failureCode);
      await syncEngine[queueName].discardItem(id).catch(ignoreInjectedError);
    }
  }

  private async generateAndSaveOperation() {
    const { phone, random, ownWalkIds, unusedTypes } = this;
    const user = phone.app.sessionStore.getState().user!;
    const projects = await phone.loadProjectViews();
    const project = random.drawItem(projects.filter(({ name }) => PROJECT_NAMES.includes(name)));
    if (!project) {
      return false;
    }
    const captureMedia = (kind: MediaKind) => this.captureMedia(kind);
    const { operation, writes } = await generateOperation(
      { random, user, project, at: getCurrentTimestamp(), ownWalkIds, captureMedia },
      [...unusedTypes],
    );
    const id = await this.saveOrUndoOperation(operation);
    if (id) {
      const { type } = operation;
      const queueName = `${phone.name}/${user.email}`;
      this.context.runLog.savedOperations.push({ id, type, userId: user.id, queueName, writes });
      unusedTypes.delete(type);
    }
    return id !== null;
  }

  private async saveOrUndoOperation(operation: Operation) {
    const { syncEngine } = this.phone.workspace;
    const undoDelayMs = operation.type === 'recordMarkerEvents' ? UNDO_DELAY_MS : 0;
    const id = await syncEngine.saveOperation(operation, undoDelayMs);
    const isUndone =
      this.random.drawBoolean(0.1) &&
      (await syncEngine.operations.undoItem(id).catch(ignoreInjectedError));
    return isUndone ? null : id;
  }

  private async captureMedia(kind: MediaKind) {
    const content = createSampleMedia(kind);
    const mediaId = await this.phone.storeMedia(kind, content);
    this.context.runLog.mediaHashes.set(mediaId, calculateSha256(content));
    return mediaId;
  }
}

/** The screens show these errors, and the user carries on. Any other is a defect. */
export function ignoreInjectedError(error: unknown) {
  if (error instanceof RequestError || error instanceof SimulatedStorageError) {
    return undefined;
  }
  throw error;
}
