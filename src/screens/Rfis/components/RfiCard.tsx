import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RfiRecord } from '../../../api/generated/schema';
import TouchTarget from '../../../components/buttons/TouchTarget';
import AppText from '../../../components/content/AppText';
import ContentCard from '../../../components/layout/ContentCard';
import PlanSnapshot from '../../../components/plans/PlanSnapshot';
import type { ProjectData } from '../../../domain/projectData';
import { formatRfiAge, formatRfiName, isRfiNumbered } from '../../../domain/rfis/rfiLabels';
import { listRfiResponses } from '../../../domain/rfis/rfiThread';
import { formatCount, joinDetails } from '../../../domain/text';
import { spacing } from '../../../theme/tokens';

interface Props {
  project: ProjectData;
  rfi: RfiRecord;
}

export default function RfiCard({ project, rfi }: Props): ReactNode {
  const navigation = useNavigation();
  const responseCount = listRfiResponses(project, rfi.id).length;
  const details = joinDetails(
    isRfiNumbered(rfi) ? formatRfiAge(rfi) : 'Waiting to sync',
    responseCount > 0 && formatCount(responseCount, 'response'),
  );
  return (
    <TouchTarget
      label={`${formatRfiName(rfi)}, ${rfi.subject}, ${details}`}
      onPress={() => navigation.navigate('RfiDetail', { projectId: project.id, rfiId: rfi.id })}
      style={styles.target}
    >
      <ContentCard style={styles.card}>
        <PlanSnapshot project={project} target={rfi} variant="thumbnail" />
        <View style={styles.text}>
          <AppText variant="label">{joinDetails(formatRfiName(rfi), rfi.sheetNumber)}</AppText>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {rfi.subject}
          </AppText>
          <AppText variant="secondary">{details}</AppText>
        </View>
      </ContentCard>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  target: { marginTop: spacing.tight, marginBottom: spacing.small },
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.medium },
  text: { flex: 1, gap: spacing.tight },
});
