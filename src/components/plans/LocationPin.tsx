import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colorTokens, fixedColors } from '../../theme/tokens';

interface Props {
  height?: number;
}

/** In sheet pixels, as the server draws it into an RFI's snapshot. */
export const PIN_SIZE = { width: 60, height: 88 };

/** Its tip is at the center of its box, so centering it on a point points at that point. */
export default function LocationPin({ height = 44 }: Props): ReactNode {
  const width = (height * PIN_SIZE.width) / PIN_SIZE.height;
  return (
    <View aria-hidden style={{ paddingBottom: height, pointerEvents: 'none' }}>
      <Svg width={width} height={height} viewBox="0 0 60 88">
        <Path d="M4.35 45.5A30 30 0 1 1 55.65 45.5L30 88Z" fill={colorTokens.light.accent} />
        <Circle cx={30} cy={30} r={10} fill="none" stroke={fixedColors.white} strokeWidth={7} />
      </Svg>
    </View>
  );
}
