import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOfflineFileUri } from '../../query/useFileUri';
import { spacing } from '../../theme/tokens';
import StatusChip from '../status/StatusChip';

interface Props {
  url: string;
}

/** Explains a blank plan, from the top left of its parent. */
export default function MissingImageChip({ url }: Props): ReactNode {
  const { data: uri, isFetched } = useOfflineFileUri(url);
  if (uri || !isFetched) {
    return null;
  }
  return (
    <View style={styles.chip}>
      <StatusChip label="Plan not on this phone yet" tone="warning" icon="cloud-offline" />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { position: 'absolute', left: spacing.small, top: spacing.small },
});
