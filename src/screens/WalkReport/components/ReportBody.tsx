import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import CardSlice from './CardSlice';
import NarrationButton from './NarrationButton';
import ReportPhotoRow from './ReportPhotoRow';
import WalkHeading from './WalkHeading';
import type { ReportDocument, WalkRecord } from '../../../api/generated/schema';
import AppIcon from '../../../components/content/AppIcon';
import AppText from '../../../components/content/AppText';
import MarkdownText from '../../../components/content/MarkdownText';
import RecordList from '../../../components/lists/RecordList';
import type { ProjectData } from '../../../domain/projectData';
import { listReportPhotoIds, listReportRows } from '../../../domain/reports/reportRows';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, spacing } from '../../../theme/tokens';
import { useMarkerLinks } from '../hooks/useMarkerLinks';

interface Props {
  project: ProjectData;
  walk: WalkRecord;
  document: ReportDocument;
  notice: ReactNode;
  footer: ReactElement | null;
}

export default function ReportBody({ project, walk, document, notice, footer }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const renderText = useMarkerLinks(project);
  const { summary, attentionItems, sections } = document;
  const rows = useMemo(() => listReportRows(sections), [sections]);
  const photoIds = listReportPhotoIds(sections);

  function openPhoto(mediaId: string): void {
    navigation.navigate('PhotoViewer', { mediaIds: photoIds, index: photoIds.indexOf(mediaId) });
  }

  const header = (
    <View style={styles.header}>
      {notice}
      <CardSlice isFirst isLast={rows.length === 0}>
        <WalkHeading walk={walk} photoCount={photoIds.length} />
        {summary !== '' && <MarkdownText text={summary} renderText={renderText} />}
        {attentionItems.length > 0 && (
          <View style={styles.attention}>
            <View style={styles.attentionTitle}>
              <AppIcon name="warning" size={16} color="warning" />
              <AppText role="heading" variant="secondaryStrong" color="warning">
                Needs attention
              </AppText>
            </View>
            {attentionItems.map((item, index) => (
              <AppText key={index}>{renderText(item)}</AppText>
            ))}
          </View>
        )}
        <NarrationButton />
      </CardSlice>
    </View>
  );

  return (
    <RecordList
      data={rows}
      getItemType={(row) => row.type}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item: { type, section, photos }, index }) => (
        <CardSlice isLast={index === rows.length - 1}>
          {type === 'photos' ? (
            <ReportPhotoRow
              photos={photos}
              photoIds={photoIds}
              isFullWidth={section.photos.length === 1}
              onPress={openPhoto}
            />
          ) : (
            <View style={styles.sectionText}>
              {section.heading !== '' && (
                <AppText role="heading" variant="heading">
                  {section.heading}
                </AppText>
              )}
              {section.text !== '' && <MarkdownText text={section.text} renderText={renderText} />}
            </View>
          )}
        </CardSlice>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  header: { gap: spacing.medium, paddingTop: spacing.tight },
  attention: {
    gap: 6,
    marginVertical: spacing.tight,
    padding: spacing.medium,
    borderRadius: radius.input,
    backgroundColor: colors.warningFill,
  },
  attentionTitle: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  sectionText: { gap: spacing.tight, paddingTop: spacing.small },
}));
