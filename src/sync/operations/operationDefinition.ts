import type { MediaKind } from '../../api/generated/schema';
import type { HttpClient } from '../../api/httpClient';
import type { OperationRequest } from '../../api/operationRequest';
import type { ProjectBuilder, ProjectData } from '../../domain/projectData';

export interface OperationAuthor {
  id: string;
  name: string;
}

export interface MediaReference {
  id: string;
  kind: MediaKind;
  /** Its name on the Sync screen, such as "Walk photo". */
  title: string;
}

export const WALK_MEDIA_TITLES: Record<MediaKind, string> = {
  photo: 'Walk photo',
  audio: 'Walk narration',
};

/** What the Sync screen shows. `text` is all that the user typed, so that it can be recovered. */
export interface OperationSummary {
  title: string;
  text?: string;
}

/** One type of field write. Payloads are stored, so changing their shape needs a migration. */
export interface OperationDefinition<Payload> {
  buildRequest(payload: Payload, projectId: string): OperationRequest;
  /** The walks, markers, RFIs, tasks or logs whose operations must stay in order with this one. */
  listEntityIds(payload: Payload): string[];
  /** Shows the write before the server has it. It must be harmless once the server does. */
  applyChange(builder: ProjectBuilder, payload: Payload, author: OperationAuthor): void;
  buildSummary(payload: Payload, project: ProjectData | undefined): OperationSummary;
  /** Runs before each attempt. Its rejection counts as the failure of the request. */
  checkPrecondition?(payload: Payload, http: HttpClient): Promise<void>;
  /** The files to upload with it. */
  listMedia?(payload: Payload): MediaReference[];
  /** Part of capturing a walk, which the user counts by its photos and narration. */
  isCaptureStep?: boolean;
}

/** Fixes `Payload`, so that the methods' parameters need no annotations. */
export function defineOperation<Payload>(
  definition: OperationDefinition<Payload>,
): OperationDefinition<Payload> {
  return definition;
}

export function listPhotoReferences(photoKeys: string[], title: string): MediaReference[] {
  return photoKeys.map((id) => ({ id, kind: 'photo', title }));
}
