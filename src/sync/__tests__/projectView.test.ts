import { buildProject } from '../../tests/records/projects';
import { buildTask } from '../../tests/records/tasks';
import { LEAD } from '../../tests/records/users';
import { createProjectViewSelector } from '../projectView';

const project = buildProject({ tasks: [buildTask(), buildTask({ id: 'task-2' })] });
const [firstCompletion, secondCompletion] = project.tasks.map(({ id }) => ({
  status: 'waiting',
  content: {
    type: 'setTaskCompletion',
    projectId: project.id,
    payload: { taskId: id, completion: { done: true, at: '2027-01-08T16:00:00Z' } },
  },
}));

function selectSuccessiveViews(...queues) {
  const selectView = createProjectViewSelector(LEAD);
  return queues.map((pendingOps) => selectView(project, pendingOps));
}

test('an appended operation is shown together with the earlier ones', () => {
  const [, view] = selectSuccessiveViews([firstCompletion], [firstCompletion, secondCompletion]);

  expect(view.tasks.map((task) => task.done)).toEqual([true, true]);
});

test('a removed operation is no longer shown', () => {
  const [, view] = selectSuccessiveViews([firstCompletion, secondCompletion], [firstCompletion]);

  expect(view.tasks.map((task) => task.done)).toEqual([true, false]);
});

test('confirming an operation keeps the identity of the view', () => {
  const confirmedCompletion = { ...firstCompletion, status: 'confirmed' };

  const [earlierView, view] = selectSuccessiveViews([firstCompletion], [confirmedCompletion]);

  expect(view).toBe(earlierView);
});
