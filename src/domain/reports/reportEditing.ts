import type { ReportDocument, ReportSection, WalkMediaRecord } from '../../api/generated/schema';
import { getLengthError, getRequiredTextError, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../limits';

export function createSection(id: string, heading = ''): ReportSection {
  return { id, heading, text: '', photos: [], narration: null };
}

export function getSectionName(section: ReportSection): string {
  return section.heading.trim() || 'Untitled section';
}

/** The start of a report that is written by hand: the photos under their location tags. */
export function buildManualReport(media: WalkMediaRecord[]): ReportDocument {
  const sectionsByTag = new Map<string, ReportSection>();
  for (const { id, locationTag } of media.filter(({ kind }) => kind === 'photo')) {
    // The id of its first photo gives a section the same id on every call.
    const section = sectionsByTag.get(locationTag) ?? createSection(id, locationTag || 'Photos');
    section.photos.push({ mediaId: id, caption: '' });
    sectionsByTag.set(locationTag, section);
  }
  const sections = [...sectionsByTag.values()];
  return { title: 'Site walk', summary: '', attentionItems: [], sections };
}

export function updateSection(
  sections: ReportSection[],
  sectionId: string,
  fields: Partial<ReportSection>,
): ReportSection[] {
  return sections.map((section) =>
    section.id === sectionId ? { ...section, ...fields } : section,
  );
}

export function moveItem<Item>(items: Item[], index: number, offset: -1 | 1): Item[] {
  const movedItems = [...items];
  movedItems.splice(Math.max(index + offset, 0), 0, ...movedItems.splice(index, 1));
  return movedItems;
}

export function movePhoto(
  sections: ReportSection[],
  mediaId: string,
  targetSectionId: string,
): ReportSection[] {
  const movedPhotos = sections
    .flatMap(({ photos }) => photos)
    .filter((photo) => photo.mediaId === mediaId);
  return sections.map((section) => {
    const photos = section.photos.filter((photo) => photo.mediaId !== mediaId);
    return {
      ...section,
      photos: section.id === targetSectionId ? [...photos, ...movedPhotos] : photos,
    };
  });
}

/** The section that receives the photos of a removed one. */
export function findAdjacentSection(
  sections: ReportSection[],
  section: ReportSection,
): ReportSection | undefined {
  const index = sections.indexOf(section);
  return sections[index - 1] ?? sections[index + 1];
}

/** No photo is lost: the only section of a report stays for as long as it has photos. */
export function removeSection(sections: ReportSection[], section: ReportSection): ReportSection[] {
  const adjacentSection = findAdjacentSection(sections, section);
  if (!adjacentSection) {
    return section.photos.length > 0 ? sections : [];
  }
  return updateSection(
    sections.filter(({ id }) => id !== section.id),
    adjacentSection.id,
    { photos: [...adjacentSection.photos, ...section.photos] },
  );
}

/** The document as the server stores it. */
export function trimReport(document: ReportDocument): ReportDocument {
  return {
    title: document.title.trim(),
    summary: document.summary.trim(),
    attentionItems: document.attentionItems.map((item) => item.trim()).filter(Boolean),
    sections: document.sections.map((section) => ({
      ...section,
      heading: section.heading.trim(),
      text: section.text.trim(),
      photos: section.photos.map((photo) => ({ ...photo, caption: photo.caption.trim() })),
    })),
  };
}

export function getReportTitleError(title: string): string | undefined {
  return getRequiredTextError(title, MAX_TITLE_LENGTH, 'Give the report a title.');
}

/** Names the first part that the server would refuse. */
export function getReportError(document: ReportDocument): string | undefined {
  const fields = [
    { name: 'The summary', texts: [document.summary], maxLength: MAX_TEXT_LENGTH },
    { name: 'An attention item', texts: document.attentionItems, maxLength: MAX_TEXT_LENGTH },
    ...document.sections.flatMap(({ heading, text, photos }, index) => [
      {
        name: `The heading of section ${index + 1}`,
        texts: [heading],
        maxLength: MAX_TITLE_LENGTH,
      },
      { name: `The text of section ${index + 1}`, texts: [text], maxLength: MAX_TEXT_LENGTH },
      {
        name: `A caption in section ${index + 1}`,
        texts: photos.map(({ caption }) => caption),
        maxLength: MAX_TITLE_LENGTH,
      },
    ]),
  ];
  const invalidField = fields.find(({ texts, maxLength }) =>
    texts.some((text) => getLengthError(text, maxLength)),
  );
  return (
    getReportTitleError(document.title) ?? (invalidField && `${invalidField.name} is too long.`)
  );
}
