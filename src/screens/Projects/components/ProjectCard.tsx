import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import DownloadChip from './DownloadChip';
import PhaseBar from './PhaseBar';
import type { ProjectSummary } from '../../../api/generated/schema';
import TouchTarget from '../../../components/buttons/TouchTarget';
import AppIcon, { type IconName } from '../../../components/content/AppIcon';
import AppText from '../../../components/content/AppText';
import ContentCard from '../../../components/layout/ContentCard';
import {
  calculateProgressPercent,
  sumPhaseCounts,
  summarizeProject,
} from '../../../domain/markers/progress';
import { formatCount, joinDetails } from '../../../domain/text';
import { useProject } from '../../../query/useProject';
import { spacing } from '../../../theme/tokens';

interface Props {
  /** Shown until the project itself is on the phone. */
  listedSummary: ProjectSummary;
}

export default function ProjectCard({ listedSummary }: Props): ReactNode {
  const navigation = useNavigation();
  const { project } = useProject(listedSummary.id);
  const summary = useMemo(
    () => (project ? summarizeProject(project) : listedSummary),
    [project, listedSummary],
  );
  const { id, name, siteCity, phaseCounts } = summary;
  const percent = calculateProgressPercent(phaseCounts);
  const markerCount = sumPhaseCounts(phaseCounts);
  const rfiLabel = formatCount(summary.openRfiCount, 'open RFI');
  const taskLabel = formatCount(summary.openTaskCount, 'task');
  return (
    <TouchTarget
      label={`${name}, ${siteCity}, ${percent}% done, ${rfiLabel}, ${taskLabel}`}
      onPress={() => navigation.navigate('Project', { projectId: id })}
      style={styles.target}
    >
      <ContentCard>
        <View style={styles.row}>
          <View style={styles.title}>
            <AppText variant="heading">{name}</AppText>
            <AppText variant="secondary">
              {joinDetails(
                siteCity,
                markerCount > 0 ? `${phaseCounts.done} of ${markerCount} done` : 'No markers yet',
              )}
            </AppText>
          </View>
          <AppText variant="largeTitle">{percent}%</AppText>
        </View>
        <PhaseBar counts={phaseCounts} />
        <View style={styles.footer}>
          <CountLabel icon="help-circle-outline" label={rfiLabel} />
          <CountLabel icon="checkbox-outline" label={taskLabel} />
          <View style={styles.download}>
            <DownloadChip projectId={id} hasRecords={project !== undefined} />
          </View>
        </View>
      </ContentCard>
    </TouchTarget>
  );
}

function CountLabel({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <View style={styles.row}>
      <AppIcon name={icon} size={18} color="textSubtle" />
      <AppText variant="secondary">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { marginTop: spacing.tight, marginBottom: spacing.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  title: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.medium,
    rowGap: spacing.small,
  },
  download: { marginLeft: 'auto' },
});
