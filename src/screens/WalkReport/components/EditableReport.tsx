import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, type ScrollViewProps, StyleSheet } from 'react-native';

import CardSlice from './CardSlice';
import OverviewFields from './OverviewFields';
import PhotoSheet from './PhotoSheet';
import ReportPhotoRow from './ReportPhotoRow';
import SectionFields from './SectionFields';
import SectionSheet from './SectionSheet';
import type { ReportDocument, ReportSection } from '../../../api/generated/schema';
import ActionButton from '../../../components/buttons/ActionButton';
import FormScrollView from '../../../components/layout/FormScrollView';
import { useServices } from '../../../context/AppContext';
import { createSection, updateSection } from '../../../domain/reports/reportEditing';
import { listReportPhotoIds, listReportRows } from '../../../domain/reports/reportRows';
import { spacing } from '../../../theme/tokens';

interface Props {
  document: ReportDocument;
  onChange: (document: ReportDocument) => void;
}

export default function EditableReport({ document, onChange }: Props): ReactNode {
  const { generateId } = useServices();
  const [openSectionId, setOpenSectionId] = useState<string>();
  const [openPhotoId, setOpenPhotoId] = useState<string>();
  const { sections } = document;
  const photoIds = listReportPhotoIds(sections);
  const openSection = sections.find(({ id }) => id === openSectionId);

  function setSections(nextSections: ReportSection[]): void {
    onChange({ ...document, sections: nextSections });
  }

  return (
    <>
      {/* FlashList would recycle a focused input into another section. */}
      <FlatList
        data={listReportRows(sections)}
        windowSize={5}
        removeClippedSubviews={false}
        renderScrollComponent={renderScrollView}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <OverviewFields
            document={document}
            onChange={(fields) => onChange({ ...document, ...fields })}
          />
        }
        ListFooterComponent={
          <ActionButton
            label="Add section"
            icon="add"
            variant="secondary"
            onPress={() => setSections([...sections, createSection(generateId())])}
          />
        }
        renderItem={({ item: { type, section, sectionIndex, photos, isSectionEnd } }) => (
          <CardSlice isFirst={type === 'text'} isLast={isSectionEnd}>
            {type === 'text' ? (
              <SectionFields
                section={section}
                sectionNumber={sectionIndex + 1}
                onChange={(fields) => setSections(updateSection(sections, section.id, fields))}
                onOpenMenu={() => setOpenSectionId(section.id)}
              />
            ) : (
              <ReportPhotoRow
                photos={photos}
                photoIds={photoIds}
                isEditable
                onPress={setOpenPhotoId}
              />
            )}
          </CardSlice>
        )}
      />
      {openSection && (
        <SectionSheet
          sections={sections}
          section={openSection}
          onChange={setSections}
          onClose={() => setOpenSectionId(undefined)}
        />
      )}
      {openPhotoId !== undefined && (
        <PhotoSheet
          sections={sections}
          mediaId={openPhotoId}
          onChange={setSections}
          onClose={() => setOpenPhotoId(undefined)}
        />
      )}
    </>
  );
}

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <FormScrollView {...props} />;
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter, paddingTop: spacing.tight },
});
