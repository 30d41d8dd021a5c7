import { getSectionName } from './reportEditing';
import { listReportPhotoIds } from './reportRows';
import type { ReportDocument, ReportPhoto, ReportSection } from '../../api/generated/schema';

/** The unit of a comparison: a top-level field, a section, or the order of the sections. */
export interface ReportPart {
  label: string;
  heading?: string;
  text: string;
  photos?: ReportPhoto[];
}

interface ReportDifference {
  id: string;
  label: string;
  /** Undefined for a section that only the other version has. */
  local: ReportPart | undefined;
  remote: ReportPart | undefined;
}

export type ReportSide = 'local' | 'remote';

/** Keyed by the id of a difference. */
export type ReportChoices = Partial<Record<string, ReportSide>>;

const ORDER_PART_ID = 'order';

export function listReportDifferences(
  localDocument: ReportDocument,
  remoteDocument: ReportDocument,
): ReportDifference[] {
  const localParts = indexParts(localDocument, remoteDocument);
  const remoteParts = indexParts(remoteDocument, localDocument);
  return [...new Map([...remoteParts, ...localParts])]
    .map(([id, { label }]) => ({
      id,
      label,
      local: localParts.get(id),
      remote: remoteParts.get(id),
    }))
    .filter(({ local, remote }) => serializePart(local) !== serializePart(remote));
}

export function areReportsEqual(first: ReportDocument, second: ReportDocument): boolean {
  return listReportDifferences(first, second).length === 0;
}

/** Takes each part from its chosen side. The result has each photo of `remote` exactly once. */
export function mergeReports(
  local: ReportDocument,
  remote: ReportDocument,
  choices: ReportChoices,
): ReportDocument {
  const getSource = (id: string): ReportDocument => (choices[id] === 'remote' ? remote : local);
  const [primary, secondary] =
    choices[ORDER_PART_ID] === 'remote' ? [remote, local] : [local, remote];
  const sections = mergeSectionIds(primary.sections, secondary.sections).flatMap((id) =>
    getSource(id).sections.filter((section) => section.id === id),
  );
  return {
    title: getSource('title').title,
    summary: getSource('summary').summary,
    attentionItems: getSource('attentionItems').attentionItems,
    sections: includeEachPhotoOnce(sections, remote.sections),
  };
}

/** A section that only `secondary` has goes after the one that precedes it there. */
function mergeSectionIds(primary: ReportSection[], secondary: ReportSection[]): string[] {
  const ids = primary.map(({ id }) => id);
  let insertionIndex = 0;
  for (const { id } of secondary) {
    if (!ids.includes(id)) {
      ids.splice(insertionIndex, 0, id);
    }
    insertionIndex = ids.indexOf(id) + 1;
  }
  return ids;
}

function includeEachPhotoOnce(
  sections: ReportSection[],
  remoteSections: ReportSection[],
): ReportSection[] {
  const unusedIds = new Set(listReportPhotoIds(remoteSections));
  const claimPhotos = ({ photos }: ReportSection): ReportPhoto[] =>
    photos.filter(({ mediaId }) => unusedIds.delete(mediaId));
  const mergedSections = sections.map((section) => ({ ...section, photos: claimPhotos(section) }));
  for (const remoteSection of remoteSections) {
    const photos = claimPhotos(remoteSection);
    const target =
      mergedSections.find(({ id }) => id === remoteSection.id) ?? mergedSections.at(-1);
    if (target) {
      target.photos.push(...photos);
    } else if (photos.length > 0) {
      mergedSections.push({ ...remoteSection, text: '', photos });
    }
  }
  return mergedSections;
}

function indexParts(
  document: ReportDocument,
  otherDocument: ReportDocument,
): Map<string, ReportPart> {
  const otherIds = new Set(otherDocument.sections.map(({ id }) => id));
  const ownIds = new Set(document.sections.map(({ id }) => id));
  const sharedSections = document.sections.filter(({ id }) => otherIds.has(id));
  const isReordered = [...otherIds]
    .filter((id) => ownIds.has(id))
    .some((id, index) => id !== sharedSections[index]?.id);
  const parts = new Map<string, ReportPart>([
    ['title', { label: 'Title', text: document.title }],
    ['summary', { label: 'Summary', text: document.summary }],
    ['attentionItems', { label: 'Needs attention', text: document.attentionItems.join('\n') }],
  ]);
  for (const section of document.sections) {
    parts.set(section.id, { ...section, label: getSectionName(section) });
  }
  if (isReordered) {
    const text = sharedSections.map(getSectionName).join('\n');
    parts.set(ORDER_PART_ID, { label: 'Order of sections', text });
  }
  return parts;
}

function serializePart(part: ReportPart | undefined): string {
  const photos = part?.photos?.map(({ mediaId, caption }) => [mediaId, caption]);
  return JSON.stringify([part?.heading, part?.text, photos]);
}
