import type { MarkerRecord, Phase, PhaseCounts, ProjectSummary } from '../../api/generated/schema';
import type { ProjectData } from '../projectData';
import { countOpenTasks } from '../tasks/taskStatus';

export const PHASE_COUNT_KEYS: Record<Phase, keyof PhaseCounts> = {
  box_set: 'boxSet',
  wire_run: 'wireRun',
  trimmed: 'trimmed',
  done: 'done',
};

export function countPhases(markers: MarkerRecord[]): PhaseCounts {
  const counts = { notStarted: 0, boxSet: 0, wireRun: 0, trimmed: 0, done: 0 };
  for (const { phase } of markers) {
    counts[phase ? PHASE_COUNT_KEYS[phase] : 'notStarted'] += 1;
  }
  return counts;
}

export function sumPhaseCounts(counts: PhaseCounts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

export function calculateProgressPercent(counts: PhaseCounts): number {
  const markerCount = sumPhaseCounts(counts);
  // Dividing first would floor 29 of 100 to 28, through floating-point error.
  return markerCount === 0 ? 0 : Math.floor((counts.done * 100) / markerCount);
}

/** The project's list row as this phone knows it, which includes work that is still waiting. */
export function summarizeProject(project: ProjectData): ProjectSummary {
  return {
    id: project.id,
    name: project.name,
    siteCity: project.siteCity,
    cursor: project.cursor,
    openRfiCount: project.rfis.filter((rfi) => rfi.status === 'open').length,
    openTaskCount: countOpenTasks(project.tasks),
    phaseCounts: countPhases(project.markers),
  };
}
