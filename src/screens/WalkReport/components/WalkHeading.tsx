import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WalkRecord } from '../../../api/generated/schema';
import AppText from '../../../components/content/AppText';
import TitleRow from '../../../components/layout/TitleRow';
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
      <TitleRow>
        <AppText role="heading" variant="title">
          {getWalkTitle(walk)}
        </AppText>
        <WalkStatusChip walk={walk} />
      </TitleRow>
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
  heading: { gap: 2, paddingVertical: spacing.tight },
});
