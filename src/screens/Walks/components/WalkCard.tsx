import { useNavigation } from '@react-navigation/native';
import { isToday, isYesterday, parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ResumeActions from './ResumeActions';
import UploadSummary from './UploadSummary';
import TouchTarget from '../../../components/buttons/TouchTarget';
import AppText from '../../../components/content/AppText';
import ContentCard from '../../../components/layout/ContentCard';
import TileGrid from '../../../components/layout/TileGrid';
import TitleRow from '../../../components/layout/TitleRow';
import PhotoImage from '../../../components/photos/PhotoImage';
import WalkStatusChip, { getWalkStatusLabel } from '../../../components/status/WalkStatusChip';
import { useCurrentUser } from '../../../context/AppContext';
import { formatDay } from '../../../domain/dates';
import type { ProjectData } from '../../../domain/projectData';
import { joinDetails } from '../../../domain/text';
import type { WalkListRow } from '../../../domain/walks/walkList';
import { formatWalkContents, getWalkTitle, listPhotoIds } from '../../../domain/walks/walks';
import { useWalkPolling } from '../../../query/useWalkPolling';
import { spacing } from '../../../theme/tokens';

interface Props {
  project: ProjectData;
  row: WalkListRow;
}

const PREVIEW_PHOTO_COUNT = 3;

export default function WalkCard({ project, row }: Props): ReactNode {
  const { walk, walkMedia, isResumable } = row;
  const navigation = useNavigation();
  const user = useCurrentUser();
  useWalkPolling(walk);
  const title = getWalkTitle(walk);
  const startDate = parseISO(walk.startedAt);
  const details = joinDetails(
    walk.authorId === user.id ? 'You' : walk.authorName,
    !isToday(startDate) && (isResumable || !isYesterday(startDate)) && formatDay(walk.startedAt),
    formatWalkContents(walkMedia),
  );
  const photoIds = listPhotoIds(walkMedia).slice(0, PREVIEW_PHOTO_COUNT);
  // A sent walk needs nothing more from the crew, so it takes less room.
  const isCompact = walk.status === 'sent';

  function openWalk(): void {
    const params = { projectId: project.id, walkId: walk.id };
    navigation.navigate(isResumable ? 'WalkCapture' : 'WalkReport', params);
  }

  return (
    <ContentCard>
      <TouchTarget
        label={`${title}, ${getWalkStatusLabel(walk)}, ${details}`}
        hitSlop={spacing.gutter}
        onPress={openWalk}
        style={styles.summary}
      >
        <View style={styles.header}>
          {isCompact && photoIds[0] && (
            <PhotoImage mediaId={photoIds[0]} style={styles.thumbnail} />
          )}
          <View style={styles.text}>
            <TitleRow>
              <AppText variant="bodyStrong" numberOfLines={2}>
                {title}
              </AppText>
              <WalkStatusChip walk={walk} />
            </TitleRow>
            <AppText variant="secondary">{details}</AppText>
          </View>
        </View>
        {!isCompact && photoIds.length > 0 && (
          <TileGrid columnCount={PREVIEW_PHOTO_COUNT}>
            {photoIds.map((photoId) => (
              <PhotoImage key={photoId} mediaId={photoId} style={styles.photo} />
            ))}
          </TileGrid>
        )}
      </TouchTarget>
      {walk.status === 'uploading' && <UploadSummary project={project} walk={walk} />}
      {isResumable && <ResumeActions project={project} row={row} onResume={openWalk} />}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.medium },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  text: { flex: 1 },
  thumbnail: { width: 48, height: 48 },
  photo: { aspectRatio: 4 / 3 },
});
