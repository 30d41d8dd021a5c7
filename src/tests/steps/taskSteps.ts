import type { TaskRecord } from '../../api/generated/schema';
import { pressControl } from '../interactions';
import { buildTask } from '../records/tasks';
import { launchOnProjectTab } from '../TestPhone';

/** Checks a task while offline, which leaves one operation in the queue. */
export async function launchWithUnsentWork(otherTasks: TaskRecord[] = []) {
  const phone = await launchOnProjectTab('Tasks', { tasks: [buildTask(), ...otherTasks] });
  await phone.setOnline(false);
  await pressControl('checkbox', 'Firestop sleeves');
  return phone;
}
