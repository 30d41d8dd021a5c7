import { buildProject } from '../../tests/records/projects';
import { buildTask } from '../../tests/records/tasks';
import { mergeProjectChanges } from '../projectData';

const project = buildProject({ tasks: [buildTask(), buildTask({ id: 'task-2' })] });

function mergeChanges(fields) {
  const changes = {
    cursor: 'next',
    isFullReload: false,
    project: null,
    collections: { tasks: [] },
    deletedIds: {},
  };
  return mergeProjectChanges(project, { ...changes, ...fields });
}

test('a changed record replaces its older version', () => {
  const merged = mergeChanges({ collections: { tasks: [buildTask({ done: true })] } });

  expect(merged.tasks.map((task) => task.done)).toEqual([true, false]);
});

test('a tombstone removes its record', () => {
  const merged = mergeChanges({ deletedIds: { tasks: ['task-1'] } });

  expect(merged.tasks.map((task) => task.id)).toEqual(['task-2']);
});

test('a full reload drops the records that it does not contain', () => {
  expect(mergeChanges({ isFullReload: true, project }).tasks).toEqual([]);
});

test('an unchanged collection keeps its identity', () => {
  expect(mergeChanges({}).tasks).toBe(project.tasks);
});
