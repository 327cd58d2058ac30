import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AppError } from '@/utils/errors';
import { fetchProject, getTimestamp, seedProject } from '../support/planner-records';
import { createDevice, createEditBuilder } from './support/planner-device';
import { startTestStack } from './support/test-stack';

const SEED = 20270603;
const INITIAL_RECORDS = {
  phases: [{ name: 'A', tasks: [{ title: 'First' }, { title: 'Second' }] }, { name: 'B' }],
  shoppingItems: [{ name: 'Grout' }],
};

const stack = await startTestStack({ hasWorker: false });

function listRecords(project) {
  return [
    ...project.phases.map(({ id }) => ({ kind: 'phase', id })),
    ...project.phases.flatMap(({ tasks }) => tasks).map(({ id }) => ({ kind: 'task', id })),
    ...project.shoppingItems.map(({ id }) => ({ kind: 'shoppingItem', id })),
  ];
}

/** Builds an edit that is valid for `project`. `selector` picks the record and the values. */
function buildRandomEdit(project, action, selector) {
  const { buildCreation, buildUpdate, buildDeletion } = createEditBuilder(project.id);
  const records = listRecords(project);
  if (records.length === 0) return buildCreation('phase');
  const { kind, id } = records[selector % records.length];
  const isSet = selector % 2 === 0;
  switch (action) {
    case 'create':
      return kind === 'phase'
        ? buildCreation('task', { phaseId: id })
        : buildCreation(isSet ? 'phase' : 'shoppingItem');
    case 'rename':
      return buildUpdate(kind, id, { [kind === 'task' ? 'title' : 'name']: `Name ${selector}` });
    case 'toggle':
      if (kind !== 'phase') return buildUpdate(kind, id, { [kind === 'task' ? 'done' : 'bought']: isSet });
      return buildUpdate('project', project.id, {
        phaseOrder: project.phases.map((phase) => phase.id).reverse(),
      });
    case 'delete':
      return buildDeletion(kind, id);
  }
}

/** Syncs until the response of request `lostIndex` is lost, so that the next sync replays that request. */
async function syncWithLostResponse(device, lostIndex) {
  let requestIndex = 0;
  device.onResponse = async () => {
    if (requestIndex++ === lostIndex) throw new AppError('network', 'response lost');
  };
  await device.syncProjects();
  device.onResponse = async () => {};
}

test('two devices converge after random edits, restarts and lost responses', async () => {
  const stepArbitrary = fc.record({
    deviceIndex: fc.nat(1),
    action: fc.constantFrom('create', 'rename', 'toggle', 'delete', 'sync', 'restart'),
    selector: fc.nat(1000),
  });
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 15, maxLength: 25 }),
    async (steps) => {
      const user = await stack.createUser();
      const { id } = await seedProject(user, INITIAL_RECORDS);
      const devices = [await createDevice(user), await createDevice(user, { clockErrorMs: 1e10 })];
      const deletedIds = [];
      for (const { deviceIndex, action, selector } of steps) {
        const device = devices[deviceIndex];
        if (action === 'sync') await syncWithLostResponse(device, selector % 6);
        else if (action === 'restart') await device.restart();
        else {
          const edit = buildRandomEdit(device.state.projects[0], action, selector);
          if (edit.action === 'delete') deletedIds.push(edit.id);
          await device.enqueueEdits(edit);
        }
      }
      for (const device of [...devices, devices[0]]) await device.syncProjects();

      const serverProject = await fetchProject(user, id);
      for (const { state } of devices) expect([state.projects, state.queue]).toEqual([[serverProject], []]);
      expect(listRecords(serverProject).filter((record) => deletedIds.includes(record.id))).toEqual([]);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 10 });
});

test('reordered and replayed writes leave the latest value in each field', async () => {
  const fieldsArbitrary = fc.record(
    {
      title: fc.nat().map(String),
      done: fc.boolean(),
      dueDate: fc.constantFrom(null, '2027-06-03', '2027-07-01'),
    },
    { requiredKeys: [] },
  );
  const historyArbitrary = fc.array(fieldsArbitrary, { minLength: 4, maxLength: 6 }).chain((writes) => {
    const indexes = [...writes.keys(), ...writes.keys()];
    return fc.tuple(fc.constant(writes), fc.shuffledSubarray(indexes, { minLength: indexes.length }));
  });
  const user = await stack.createUser();
  const property = fc.asyncProperty(historyArbitrary, async ([writes, deliveryOrder]) => {
    const project = await seedProject(user, { phases: [{ name: 'A', tasks: [{ title: 'First' }] }] });
    const [{ id, title, done, dueDate }] = project.phases[0].tasks;
    const bodies = writes.map((fields, index) => ({
      ...fields,
      updatedAt: getTimestamp((index - 10) * 60_000),
    }));
    for (const index of deliveryOrder) await user.patch(`/tasks/${id}`, bodies[index]);
    const expectedTask = Object.assign({ title, done, dueDate }, ...writes);
    expect((await fetchProject(user, project.id)).phases[0].tasks).toMatchObject([expectedTask]);
  });
  await fc.assert(property, { seed: SEED, numRuns: 10 });
});
