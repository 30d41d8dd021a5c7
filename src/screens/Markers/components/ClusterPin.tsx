import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MarkerRecord } from '../../../api/generated/schema';
import TouchTarget from '../../../components/buttons/TouchTarget';
import AppText from '../../../components/content/AppText';
import PlanAnchor from '../../../components/plans/PlanAnchor';
import { countPhases } from '../../../domain/markers/progress';
import type { PinCluster } from '../../../domain/plans/pinClusters';
import type { Placed } from '../../../domain/plans/sheetPositions';
import type { Zoom } from '../../../hooks/useZoom';
import { colorTokens, fixedColors, spacing } from '../../../theme/tokens';

export type MarkerCluster = PinCluster<Placed<MarkerRecord>>;

interface Props {
  zoom: Zoom;
  cluster: MarkerCluster;
  isHighlighted: boolean;
  onPress: (cluster: MarkerCluster) => void;
}

/** Stands for markers that are too close to tell apart. It is green once all of them are done. */
function ClusterPin({ zoom, cluster, isHighlighted, onPress }: Props): ReactNode {
  const doneCount = countPhases(cluster).done;
  return (
    <PlanAnchor zoom={zoom} point={cluster[0]}>
      <TouchTarget
        label={`Group of ${cluster.length} markers, ${doneCount} done`}
        onPress={() => onPress(cluster)}
        style={styles.target}
      >
        <View
          style={[
            styles.badge,
            doneCount === cluster.length && styles.done,
            isHighlighted && styles.highlighted,
          ]}
        >
          <AppText variant="chip" color="onAccent" allowFontScaling={false}>
            {cluster.length}
          </AppText>
        </View>
      </TouchTarget>
    </PlanAnchor>
  );
}

export default memo(ClusterPin);

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    height: 28,
    paddingHorizontal: spacing.tight,
    borderWidth: 2,
    borderColor: fixedColors.white,
    borderRadius: 14,
    backgroundColor: colorTokens.light.textSubtle,
  },
  done: { backgroundColor: colorTokens.light.phaseDone },
  highlighted: { boxShadow: `0 0 0 3px ${colorTokens.light.accent}` },
});
