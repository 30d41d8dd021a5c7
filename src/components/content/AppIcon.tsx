import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useColorTokens } from '../../theme/AppearanceProvider';
import type { ColorName } from '../../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export default function AppIcon({ name, size = 22, color = 'text' }: Props): ReactNode {
  const colors = useColorTokens();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
