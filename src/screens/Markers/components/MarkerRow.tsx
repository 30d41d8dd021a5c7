import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import MarkerTarget, { type MarkerTargetProps } from './MarkerTarget';
import AppIcon from '../../../components/content/AppIcon';
import AppText from '../../../components/content/AppText';
import TitleRow from '../../../components/layout/TitleRow';
import GroupedRow from '../../../components/lists/GroupedRow';
import PhaseRing from '../../../components/status/PhaseRing';
import StatusChip from '../../../components/status/StatusChip';
import { joinDetails } from '../../../domain/text';
import { spacing } from '../../../theme/tokens';

interface Props extends MarkerTargetProps {
  openRfiName?: string;
  isFirst: boolean;
  isLast: boolean;
}

function MarkerRow({ openRfiName, isFirst, isLast, ...targetProps }: Props): ReactNode {
  const { marker, isSelected } = targetProps;
  const details = joinDetails(marker.deviceType, marker.location);
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <MarkerTarget {...targetProps} details={joinDetails(details, openRfiName)} style={styles.row}>
        <PhaseRing phase={marker.phase} />
        <View style={styles.text}>
          <TitleRow>
            <AppText variant="bodyStrong">{marker.label}</AppText>
            {openRfiName && <StatusChip label={openRfiName} tone="warning" icon="flag" />}
          </TitleRow>
          {details !== '' && (
            <AppText variant="secondary" numberOfLines={2}>
              {details}
            </AppText>
          )}
        </View>
        {isSelected === undefined ? (
          <AppIcon name="chevron-forward" size={18} color="textSubtle" />
        ) : (
          // CheckCircle would look like the phase ring of a marker that is done.
          <AppIcon
            name={isSelected ? 'checkbox' : 'square-outline'}
            size={26}
            color={isSelected ? 'accentText' : 'textSubtle'}
          />
        )}
      </MarkerTarget>
    </GroupedRow>
  );
}

export default memo(MarkerRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: 60,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
  text: { flex: 1 },
});
