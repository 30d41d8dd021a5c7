import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { useColorTokens } from '../../theme/AppearanceProvider';

const RING_RADIUS = 25;
const QUARTER_LENGTH = (Math.PI * RING_RADIUS) / 2;
const GAP_LENGTH = 5;

export default function BrandMark(): ReactNode {
  const colors = useColorTokens();
  return (
    <Svg aria-hidden width={64} height={64}>
      <Circle
        cx={32}
        cy={32}
        r={RING_RADIUS}
        fill="none"
        stroke={colors.accent}
        strokeWidth={13}
        strokeDasharray={[QUARTER_LENGTH - GAP_LENGTH, GAP_LENGTH]}
        strokeDashoffset={QUARTER_LENGTH - GAP_LENGTH / 2}
      />
      <Circle cx={32} cy={32} r={7} fill={colors.text} />
    </Svg>
  );
}
