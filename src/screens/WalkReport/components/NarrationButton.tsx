import { type ReactNode, useContext } from 'react';

import { NarrationContext } from './NarrationProvider';
import ToolButton from './ToolButton';
import type { ReportSection } from '../../../api/generated/schema';
import { formatElapsedTime } from '../../../domain/dates';
import { listNarrationClips, sumClipSeconds } from '../../../domain/reports/narrationClips';
import { getSectionName } from '../../../domain/reports/reportEditing';

interface Props {
  /** Without it, the button plays the whole walk. */
  section?: ReportSection;
}

/** Renders nothing if no narration was recorded. */
export default function NarrationButton({ section }: Props): ReactNode {
  const player = useContext(NarrationContext);
  if (!player || (section && !section.narration)) {
    return null;
  }
  const clips = listNarrationClips(player.media, section?.narration ?? undefined);
  if (clips.length === 0) {
    return null;
  }
  const id = section?.id ?? 'walk';
  const playback = player.playback?.id === id ? player.playback : null;
  const verb = playback ? 'Stop' : 'Play';
  const duration = formatElapsedTime(
    Math.ceil(playback?.remainingSeconds ?? sumClipSeconds(clips)),
  );
  return (
    <ToolButton
      icon={playback ? 'stop' : 'play'}
      text={section ? `${verb} ${duration}` : `${verb} narration ${duration}`}
      label={section ? `${verb} narration of ${getSectionName(section)}` : `${verb} narration`}
      onPress={playback ? player.stopPlayback : () => player.playClips(id, clips)}
    />
  );
}
