import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Phase } from '../../api/generated/schema';
import { getPhaseRank } from '../../domain/markers/phases';
import { useColorTokens } from '../../theme/AppearanceProvider';
import { PHASE_COLORS } from '../../theme/phaseColors';

interface Props {
  phase: Phase | null;
  size?: number;
}

// Clockwise from the top.
const QUARTER_PATHS = [
  'M12.8 2.54A9.5 9.5 0 0 1 21.46 11.2',
  'M21.46 12.8A9.5 9.5 0 0 1 12.8 21.46',
  'M11.2 21.46A9.5 9.5 0 0 1 2.54 12.8',
  'M2.54 11.2A9.5 9.5 0 0 1 11.2 2.54',
];

/** A ring filled by quarters, then a check, so that the shape gives the phase without color. */
export default function PhaseRing({ phase, size = 26 }: Props): ReactNode {
  const colors = useColorTokens();
  const rank = getPhaseRank(phase);
  if (phase === 'done') {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
        <Circle cx={12} cy={12} r={12} fill={colors.phaseDone} />
        <Path
          d="M6.8 12.4l3.6 3.6 6.8-7.4"
          fill="none"
          stroke={colors.surface}
          strokeWidth={2.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  }
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" fill="none">
      <Path
        d={QUARTER_PATHS.slice(rank).join('')}
        stroke={colors.textSubtle}
        strokeOpacity={0.26}
        strokeWidth={5}
      />
      {phase && (
        <Path
          d={QUARTER_PATHS.slice(0, rank).join('')}
          stroke={colors[PHASE_COLORS[phase]]}
          strokeWidth={5}
        />
      )}
    </Svg>
  );
}
