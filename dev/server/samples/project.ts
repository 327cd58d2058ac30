import { randomUUID } from 'node:crypto';
import { convertMaterialToItem, type Makeover } from '@renolark/contract';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import plannerStrings from '../../../i18n/en/planner.json' with { type: 'json' };
import type { SampleClient } from './client';

const DONE_TASK_COUNT = 4;
const BOUGHT_ITEM_COUNT = 2;
/** Due dates of the first open tasks, in days from today. */
const DUE_DAY_OFFSETS = [-1, 3, 7, 7, 9];

/** Creates a bathroom project under way, from the usual order of work and the bathroom makeover. */
export async function createSampleProject(
  { sendRequest }: SampleClient,
  makeovers: Makeover[],
): Promise<void> {
  const makeover = makeovers.find(({ roomType }) => roomType === 'bathroom');
  if (!makeover) throw new Error('makeovers must include a bathroom');

  async function createRecord(path: string, fields: object): Promise<string> {
    const id = randomUUID();
    await sendRequest('POST', path, { ...fields, id, updatedAt: new Date().toISOString() });
    return id;
  }

  const projectId = await createRecord('/projects', {
    name: 'Family bathroom',
    roomType: 'bathroom',
    budgetEur: 4500,
  });
  await sendRequest('PATCH', `/makeovers/${makeover.id}`, { projectId });

  let taskIndex = 0;
  for (const { name, tasks } of plannerStrings.templates.bathroom) {
    const phaseId = await createRecord('/phases', { projectId, name });
    for (const task of tasks) {
      const dayOffset = DUE_DAY_OFFSETS[taskIndex - DONE_TASK_COUNT];
      const dueDate =
        dayOffset === undefined ? null : lightFormat(addDays(new Date(), dayOffset), 'yyyy-MM-dd');
      await createRecord('/tasks', { ...task, phaseId, dueDate, done: taskIndex < DONE_TASK_COUNT });
      taskIndex += 1;
    }
  }

  for (const [index, material] of makeover.materials.entries())
    await createRecord('/shopping-items', {
      ...convertMaterialToItem(material),
      projectId,
      bought: index < BOUGHT_ITEM_COUNT,
    });
  await createRecord('/shopping-items', { projectId, name: 'Towel hooks', quantity: 3 });
}
