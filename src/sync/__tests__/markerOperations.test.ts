import fc from 'fast-check';

import type { MarkerEventInput, Phase } from '../../api/generated/schema';
import { applyMarkerEvent, buildEventInput } from '../../domain/markers/markerEvents';
import { getPhaseRank, PHASES } from '../../domain/markers/phases';
import { EMPTY_NOTE } from '../../domain/notes';
import { ProjectBuilder } from '../../domain/projectData';
import { buildMarker, buildMarkerEvent } from '../../tests/records/markers';
import { buildProject } from '../../tests/records/projects';
import { LEAD } from '../../tests/records/users';
import { markerOperations } from '../operations/markerOperations';

const PHASE_ORDER = [null, ...PHASES];

function buildEvent(id: string, toPhase: Phase | null, marker = buildMarker()) {
  return buildEventInput(marker, toPhase, { ...EMPTY_NOTE, id, at: '2027-01-08T12:00:00Z' });
}

function applyEvents(
  events: MarkerEventInput[],
  project = buildProject({ markers: [buildMarker()] }),
) {
  const builder = new ProjectBuilder(project);
  markerOperations.recordMarkerEvents.applyChange(builder, { events }, LEAD);
  return builder.buildProject();
}

/** The events of a phone that takes `steps` without hearing from any other. */
function buildOfflineHistory(steps: number[], phoneIndex: number) {
  let marker = buildMarker();
  return steps.map((step, index) => {
    const rank = Math.min(Math.max(getPhaseRank(marker.phase) + step, 0), PHASES.length);
    const event = buildEvent(`event-${phoneIndex}-${index}`, PHASE_ORDER[rank] ?? null, marker);
    marker = { ...marker, ...applyMarkerEvent(marker, event) };
    return event;
  });
}

const arrivalOrders = fc
  .array(fc.array(fc.constantFrom(1, 1, 1, 0, -1)), { minLength: 2, maxLength: 4 })
  .map((histories) => histories.flatMap(buildOfflineHistory))
  .chain((events) => fc.shuffledSubarray(events, { minLength: events.length }));

test('in any arrival order, applied events form an unbroken chain and none is lost', () => {
  fc.assert(
    fc.property(arrivalOrders, (events) => {
      const { markers, markerEvents } = applyEvents(events);

      const chain = markerEvents.filter(
        (event) => !event.isSuperseded && event.fromPhase !== event.toPhase,
      );
      expect([...chain.map((event) => event.fromPhase), markers[0]?.phase]).toEqual([
        null,
        ...chain.map((event) => event.toPhase),
      ]);
      expect(markerEvents.map(({ id }) => id)).toEqual(events.map(({ id }) => id));
    }),
    { seed: 1 },
  );
});

test.each([
  ['a later phase', { phase: 'trimmed' }],
  ['the same phase reported by another user', { phase: 'box_set' }],
  ['a step-back that the phone had not seen', { phase: null, lastRollbackEventId: 'rollback-1' }],
] as const)('a waiting advance is superseded by %s', (_, serverState) => {
  const project = buildProject({ markers: [buildMarker(serverState)] });

  const view = applyEvents([buildEvent('event-1', 'box_set')], project);

  expect(view).toMatchObject({ markers: [serverState], markerEvents: [{ isSuperseded: true }] });
});

test('a waiting note applies at any phase and keeps that phase', () => {
  const project = buildProject({ markers: [buildMarker({ phase: 'done' })] });

  const view = applyEvents([buildEvent('event-1', null)], project);

  expect(view).toMatchObject({
    markers: [{ phase: 'done' }],
    markerEvents: [{ isSuperseded: false }],
  });
});

test('an advance after the phone’s own waiting step-back applies', () => {
  const view = applyEvents(buildOfflineHistory([1, -1, 1], 0));

  expect(view.markers).toMatchObject([{ phase: 'box_set', lastRollbackEventId: 'event-0-1' }]);
});

test('an event that has already been pulled changes nothing', () => {
  const project = buildProject({
    markers: [buildMarker({ phase: 'box_set' })],
    markerEvents: [buildMarkerEvent()],
  });

  expect(applyEvents([buildEvent('event-1', 'box_set')], project)).toEqual(project);
});
