import { addDays, format, parseISO } from 'date-fns';

import type {
  DailyLogContent,
  DailyLogRecord,
  MarkerEventRecord,
  Phase,
} from '../../api/generated/schema';
import { calculatePhaseStep } from '../markers/markerEvents';
import { PHASE_LABELS, PHASES } from '../markers/phases';
import { sortBySequence } from '../projectData';
import { joinDetails } from '../text';

interface PhaseAdvanceCount {
  phase: Phase;
  markerCount: number;
}

const MARKER_LINE_PREFIX = 'Marker updates: ';
const MARKER_LINE_PATTERN = new RegExp(
  `${MARKER_LINE_PREFIX}(\\d+ (${Object.values(PHASE_LABELS).join('|')})(, )?)+\\.`,
  'i',
);

/** Newest first. */
export function groupLogsByMonth(
  logs: DailyLogRecord[],
): { title: string; items: DailyLogRecord[] }[] {
  const logsByMonth = new Map<string, DailyLogRecord[]>();
  for (const log of sortLogs(logs)) {
    const title = format(parseISO(log.date), 'MMMM yyyy');
    const items = logsByMonth.get(title) ?? [];
    items.push(log);
    logsByMonth.set(title, items);
  }
  return [...logsByMonth].map(([title, items]) => ({ title, items }));
}

/** The crew count is that of the author's last log, or else of the project's. */
export function buildNewLog(
  logs: DailyLogRecord[],
  authorId: string,
  date: string,
): DailyLogContent {
  const sortedLogs = sortLogs(logs);
  const lastLog = sortedLogs.find((log) => log.authorId === authorId) ?? sortedLogs[0];
  return { date, weather: '', crewCount: lastLog?.crewCount ?? 1, notes: '', photoKeys: [] };
}

/** "Crew of 4 · Light snow". */
export function formatLogConditions({ crewCount, weather }: DailyLogContent): string {
  return joinDetails(crewCount === 0 ? 'No crew' : `Crew of ${crewCount}`, weather);
}

/** The markers that reached each phase on a local `date` and were not stepped back that day. */
export function countPhaseAdvances(events: MarkerEventRecord[], date: string): PhaseAdvanceCount[] {
  const startMs = parseISO(date).getTime();
  const endMs = addDays(startMs, 1).getTime();
  const dayEvents = events.filter(
    ({ at, isSuperseded }) => !isSuperseded && Date.parse(at) >= startMs && Date.parse(at) < endMs,
  );
  const markerIdsByPhase = new Map(PHASES.map((phase) => [phase, new Set<string>()]));
  for (const { markerId, fromPhase, toPhase } of sortBySequence(dayEvents)) {
    const step = calculatePhaseStep({ fromPhase, toPhase });
    if (step > 0 && toPhase) {
      markerIdsByPhase.get(toPhase)?.add(markerId);
    } else if (step < 0 && fromPhase) {
      markerIdsByPhase.get(fromPhase)?.delete(markerId);
    }
  }
  return [...markerIdsByPhase]
    .map(([phase, markerIds]) => ({ phase, markerCount: markerIds.size }))
    .filter(({ markerCount }) => markerCount > 0);
}

/** "12 box set". */
export function formatPhaseAdvance({ phase, markerCount }: PhaseAdvanceCount): string {
  return `${markerCount} ${PHASE_LABELS[phase].toLowerCase()}`;
}

/** Replaces the line that an earlier call added, so that the counts never appear twice. */
export function addMarkerLine(notes: string, advances: PhaseAdvanceCount[]): string {
  const line = `${MARKER_LINE_PREFIX}${advances.map(formatPhaseAdvance).join(', ')}.`;
  return MARKER_LINE_PATTERN.test(notes)
    ? notes.replace(MARKER_LINE_PATTERN, line)
    : `${notes.trimEnd()}\n${line}`.trimStart();
}

function sortLogs(logs: DailyLogRecord[]): DailyLogRecord[] {
  return [...logs].sort((first, second) => Date.parse(second.date) - Date.parse(first.date));
}
