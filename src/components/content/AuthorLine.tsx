import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import UserAvatar from './UserAvatar';
import { spacing } from '../../theme/tokens';
import WaitingChip from '../status/WaitingChip';

interface Props {
  name: string;
  detail: string;
  /** The record is still only on this phone. */
  isWaiting?: boolean;
  /** An action at the end of the line. */
  children?: ReactNode;
}

export default function AuthorLine({ name, detail, isWaiting, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <UserAvatar name={name} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="secondary">{detail}</AppText>
      </View>
      {isWaiting && <WaitingChip />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  text: { flex: 1 },
});
