import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WalkRecord } from '../../../api/generated/schema';
import AppText from '../../../components/content/AppText';
import WalkStatusChip from '../../../components/status/WalkStatusChip';
import { formatDay, formatTime } from '../../../domain/dates';
import { formatCount, joinDetails } from '../../../domain/text';
import { getWalkTitle } from '../../../domain/walks/walks';
import { spacing } from '../../../theme/tokens';

interface Props {
  walk: WalkRecord;
  photoCount: number;
}

export default function WalkHeading({ walk, photoCount }: Props): ReactNode {
  const times = new Set([walk.startedAt, walk.endedAt ?? walk.startedAt].map(formatTime));
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title" style={styles.title}>
          {getWalkTitle(walk)}
        </AppText>
        <View style={styles.chip}>
          <WalkStatusChip walk={walk} />
        </View>
      </View>
      <AppText variant="secondary">
        {joinDetails(formatDay(walk.startedAt), [...times].join(' to '))}
      </AppText>
      <AppText variant="secondary">
        {joinDetails(walk.authorName, formatCount(photoCount, 'photo'))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.tight },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.small,
    marginBottom: spacing.tight,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
  chip: { paddingTop: 3 },
});
