import type { ReactNode } from 'react';
import { View } from 'react-native';

import AppText from './AppText';
import { getInitials } from '../../domain/text';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface Props {
  name: string;
}

export default function UserAvatar({ name }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      <AppText variant="chip" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: 18,
    backgroundColor: colors.surfaceInset,
  },
}));
