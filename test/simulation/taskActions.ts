import type { Task } from '../../mobile/src/api/types';
import { importImage } from './images';
import type { Phone } from './phone';
import type { World } from './world';

async function pickTask(world: World, phone: Phone, statuses: string): Promise<Task | undefined> {
  const tasks = await phone.read((reader) =>
    reader.getAll<Task>(`SELECT * FROM tasks WHERE status IN (${statuses}) ORDER BY note`),
  );
  return world.random.pickItem(tasks);
}

export async function reportTask(world: World, phone: Phone): Promise<void> {
  const task = await pickTask(world, phone, "'open', 'returned'");
  if (!task) return;
  const report = { photoKeys: [await importImage(phone, 'photo')], note: world.createUniqueText() };
  await phone.commands.reportTaskDone(task, report);
  const edit = world.createEdit(phone);
  world.ledger.taskEvents.push({ ...edit, ...report, taskId: task.id, kind: 'reported' });
}

export async function reviewTask(world: World, phone: Phone): Promise<void> {
  const task = await pickTask(world, phone, "'inReview'");
  if (!task) return;
  const note = world.random.isHit(0.5) ? world.createUniqueText() : null;
  await (note ? phone.commands.returnTask(task, note) : phone.commands.approveTask(task));
  world.ledger.taskEvents.push({
    ...world.createEdit(phone),
    taskId: task.id,
    kind: note ? 'returned' : 'approved',
    note,
    photoKeys: [],
  });
}
