import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RfiRecord } from '../../../api/generated/schema';
import TouchTarget from '../../../components/buttons/TouchTarget';
import AppIcon from '../../../components/content/AppIcon';
import PlanAnchor from '../../../components/plans/PlanAnchor';
import type { Placed } from '../../../domain/plans/sheetPositions';
import { formatRfiName } from '../../../domain/rfis/rfiLabels';
import type { Zoom } from '../../../hooks/useZoom';
import { colorTokens, radius, spacing } from '../../../theme/tokens';

interface Props {
  zoom: Zoom;
  projectId: string;
  rfi: Placed<RfiRecord>;
}

const STEM_HEIGHT = 16;

/** A flag that stands above its point, so that a marker at the same point can still be tapped. */
function RfiPin({ zoom, projectId, rfi }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <PlanAnchor zoom={zoom} point={rfi}>
      <View style={styles.stem} />
      <TouchTarget
        label={`${formatRfiName(rfi)}, ${rfi.subject}`}
        onPress={() => navigation.navigate('RfiDetail', { projectId, rfiId: rfi.id })}
        style={styles.target}
      >
        <View style={styles.flag}>
          <AppIcon name="flag" size={15} color="warning" />
        </View>
      </TouchTarget>
    </PlanAnchor>
  );
}

export default memo(RfiPin);

const styles = StyleSheet.create({
  stem: {
    position: 'absolute',
    bottom: '50%',
    width: 2,
    height: STEM_HEIGHT,
    backgroundColor: colorTokens.light.warning,
    pointerEvents: 'none',
  },
  target: {
    position: 'absolute',
    bottom: '50%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginBottom: STEM_HEIGHT,
  },
  flag: {
    padding: spacing.tight,
    borderWidth: 2,
    borderColor: colorTokens.light.warning,
    borderRadius: radius.chip,
    backgroundColor: colorTokens.light.warningFill,
  },
});
