import { describe, expect, test, vi } from 'vitest';
import { AppError } from '@/utils/errors';
import storageV1 from '../fixtures/planner-storage-v1.json';
import { fetchProject, seedProject } from '../support/planner-records';
import { createDevice, createEditBuilder } from './support/planner-device';
import { startTestStack } from './support/test-stack';

const YEAR_MS = 365 * 24 * 3600 * 1000;

const stack = await startTestStack({ hasWorker: false });

async function createSyncedDevice(deviceOptions?) {
  const user = await stack.createUser({ plan: 'none' });
  const project = await seedProject(user, { phases: [{ name: 'Plan', tasks: [{ title: 'Measure' }] }] });
  const builder = createEditBuilder(project.id);
  const taskId = project.phases[0].tasks[0].id;
  return {
    ...builder,
    user,
    taskId,
    device: await createDevice(user, deviceOptions),
    buildTaskUpdate: (fields) => builder.buildUpdate('task', taskId, fields),
    fetchTasks: async () => (await fetchProject(user, project.id)).phases[0].tasks,
  };
}

const getTasks = (device) => device.state.projects[0].phases[0].tasks;

describe('offline edits', () => {
  test('two simultaneous syncs and an edit in between create one of each record', async () => {
    const user = await stack.createUser();
    const device = await createDevice(user);
    const { projectId, buildCreation, buildUpdate } = createEditBuilder();
    const phase = buildCreation('phase');
    const task = buildCreation('task', { phaseId: phase.id });
    await device.enqueueEdits(
      buildCreation('project'),
      phase,
      task,
      buildUpdate('task', task.id, { done: true }),
    );
    device.onResponse = async ({ data }) => {
      if (data?.done) await device.enqueueEdits(buildUpdate('task', task.id, { done: false }));
    };
    await Promise.all([device.syncProjects(), device.syncProjects()]);

    const expectedProject = { phases: [{ tasks: [{ done: false }] }] };
    expect(await fetchProject(user, projectId)).toMatchObject(expectedProject);
    expect(device.state).toMatchObject({ queue: [], projects: [expectedProject] });
  });

  test('an edit made during a pull is not overwritten by it', async () => {
    const { device, buildTaskUpdate } = await createSyncedDevice();
    await device.enqueueEdits(buildTaskUpdate({ title: 'Renamed' }));
    device.onResponse = async ({ method, url }) => {
      if (method !== 'GET' || url === '/projects') return;
      await device.enqueueEdits(buildTaskUpdate({ done: true }));
      device.isOnline = false;
    };
    await device.syncProjects();
    expect(getTasks(device)).toMatchObject([{ title: 'Renamed', done: true }]);
  });

  test('more than ten edits keep their order across a restart', async () => {
    const { device, user, projectId, buildCreation } = await createSyncedDevice();
    const names = Array.from({ length: 12 }, (_value, index) => `Item ${index}`);
    await device.enqueueEdits(...names.map((name) => buildCreation('shoppingItem', { name })));
    await device.restart();
    await device.syncProjects();
    expect((await fetchProject(user, projectId)).shoppingItems.map(({ name }) => name)).toEqual(names);
  });

  test('a sent edit is in the cache after a restart, without a pull', async () => {
    const { device, buildTaskUpdate } = await createSyncedDevice();
    await device.enqueueEdits(buildTaskUpdate({ done: true }));
    await device.engine.pushEdits();
    await device.restart();
    expect(device.state).toMatchObject({ queue: [], projects: [{ phases: [{ tasks: [{ done: true }] }] }] });
  });

  test('an edit whose response is lost is applied once', async () => {
    const { device, buildCreation } = await createSyncedDevice();
    await device.enqueueEdits(buildCreation('shoppingItem'));
    device.onResponse = vi.fn().mockRejectedValueOnce(new AppError('network', 'response lost'));
    await device.syncProjects();
    await device.syncProjects();
    expect(device.state).toMatchObject({
      queue: [],
      rejections: [],
      projects: [{ shoppingItems: [{ name: 'Grout' }] }],
    });
  });

  test('a pull downloads no unchanged project', async () => {
    const { device } = await createSyncedDevice();
    device.requests = [];
    await device.syncProjects();
    expect(device.requests).toEqual([{ method: 'GET', url: '/projects' }]);
  });

  test('a pull follows the cursor past the first page', async () => {
    const user = await stack.createUser();
    await Promise.all(Array.from({ length: 31 }, () => seedProject(user)));
    expect((await createDevice(user)).state.projects).toHaveLength(31);
  });
});

describe('two devices', () => {
  test('a rename and a tick both hold', async () => {
    const { device, user, buildTaskUpdate } = await createSyncedDevice();
    const otherDevice = await createDevice(user);
    await device.enqueueEdits(buildTaskUpdate({ title: 'Renamed' }));
    await otherDevice.enqueueEdits(buildTaskUpdate({ done: true }));
    await otherDevice.syncProjects();
    await device.syncProjects();
    expect(getTasks(device)).toMatchObject([{ title: 'Renamed', done: true }]);
  });

  test('a later edit does not restore a deleted task', async () => {
    const { device, user, taskId, buildTaskUpdate, fetchTasks } = await createSyncedDevice();
    await user.delete(`/tasks/${taskId}`);
    await device.enqueueEdits(buildTaskUpdate({ done: true }));
    await device.syncProjects();
    expect([await fetchTasks(), getTasks(device)]).toEqual([[], []]);
  });
});

describe.each([
  ['fast', YEAR_MS],
  ['slow', -YEAR_MS],
])('a clock that is a year %s', (_name, clockErrorMs) => {
  test.for([
    ['loses with the earlier edit', ['skewed', 'accurate']],
    ['wins with the later edit', ['accurate', 'skewed']],
  ])('%s after an offline restart', async ([, editOrder], { onTestFinished }) => {
    const { device, user, buildTaskUpdate, fetchTasks } = await createSyncedDevice({ clockErrorMs });
    const devices = { skewed: device, accurate: await createDevice(user) };
    await device.restart();
    vi.useFakeTimers({ toFake: ['Date'] });
    onTestFinished(() => void vi.useRealTimers());
    for (const name of editOrder) {
      await devices[name].enqueueEdits(buildTaskUpdate({ title: name }));
      vi.advanceTimersByTime(60_000);
    }
    for (const name of editOrder.toReversed()) await devices[name].syncProjects();
    expect(await fetchTasks()).toMatchObject([{ title: editOrder[1] }]);
  });

  test('keeps the order of its own edits when it is changed while offline', async () => {
    const { device, buildTaskUpdate, fetchTasks } = await createSyncedDevice();
    device.clockErrorMs = clockErrorMs;
    await device.enqueueEdits(buildTaskUpdate({ title: 'First', done: true }));
    device.clockErrorMs = 0;
    await device.enqueueEdits(buildTaskUpdate({ title: 'Second' }));
    await device.syncProjects();
    expect(await fetchTasks()).toMatchObject([{ title: 'Second', done: true }]);
  });
});

describe('failures', () => {
  test('a refused edit is reported across a restart and does not block the queue', async () => {
    const { device, user, projectId, taskId, buildTaskUpdate, buildCreation } = await createSyncedDevice();
    await user.delete(`/tasks/${taskId}`);
    await device.enqueueEdits(buildTaskUpdate({ done: true }), buildCreation('shoppingItem'));
    await device.syncProjects();
    await device.restart();
    expect(device.state).toMatchObject({
      queue: [],
      rejections: [{ recordName: 'Measure', code: 'not_found' }],
    });
    expect((await fetchProject(user, projectId)).shoppingItems).toHaveLength(1);
  });

  test('an expired token keeps the queue', async () => {
    const { device, user, buildTaskUpdate, fetchTasks } = await createSyncedDevice();
    await device.enqueueEdits(buildTaskUpdate({ done: true }));
    device.user = stack.anonymous;
    await device.syncProjects();
    device.user = user;
    await device.syncProjects();
    expect(await fetchTasks()).toMatchObject([{ done: true }]);
  });

  test('a stopped engine sends and stores nothing more', async () => {
    const { device, buildTaskUpdate, fetchTasks } = await createSyncedDevice();
    await device.enqueueEdits(buildTaskUpdate({ title: 'Sent' }), buildTaskUpdate({ title: 'Not sent' }));
    device.onResponse = async () => {
      await device.engine.stop();
      device.valuesByKey.clear();
    };
    await device.syncProjects();
    expect(await fetchTasks()).toMatchObject([{ title: 'Sent' }]);
    expect(device.valuesByKey.size).toBe(0);
  });
});

describe('storage', () => {
  function corruptValue(device, keyPart) {
    const key = [...device.valuesByKey.keys()].find((candidate) => candidate.includes(keyPart));
    device.valuesByKey.set(key, Buffer.from('{"broken'));
  }

  test('every kind of value in the v1 format loads', async () => {
    const device = await createDevice(await stack.createUser());
    device.valuesByKey.clear();
    await device.store.multiSet(
      Object.entries(storageV1).map(([key, value]) => [key, JSON.stringify(value)]),
    );
    await device.restart();
    expect(device.state).toMatchObject({
      isComplete: true,
      projects: [{ name: 'Deck' }, { name: 'Bathroom', budgetEur: 900 }],
      queue: Object.values(storageV1).filter((value) => value.edit),
      rejections: [{ recordName: 'Mirror' }],
    });
  });

  test('a broken cache entry costs no queued edit', async () => {
    const { device, buildTaskUpdate } = await createSyncedDevice();
    await device.enqueueEdits(buildTaskUpdate({ done: true }));
    corruptValue(device, '.project.');
    await device.restart();
    expect(device.state.isComplete).toBe(false);
    await device.syncProjects();
    expect(getTasks(device)).toMatchObject([{ done: true }]);
  });

  test('a broken queue entry costs no other edit', async () => {
    const { device, buildTaskUpdate } = await createSyncedDevice();
    await device.enqueueEdits(buildTaskUpdate({ title: 'Broken' }), buildTaskUpdate({ done: true }));
    corruptValue(device, '.edit.1.');
    await device.restart();
    expect(getTasks(device)).toMatchObject([{ title: 'Measure', done: true }]);
  });

  test('an edit that could not be stored is reported, and stored with the next one', async () => {
    const { device, buildTaskUpdate } = await createSyncedDevice();
    vi.spyOn(device.store, 'multiSet').mockRejectedValueOnce(new Error('database or disk is full'));
    await device.enqueueEdits(buildTaskUpdate({ title: 'Renamed' }));
    expect(device.state.hasUnstoredEdits).toBe(true);
    await device.enqueueEdits(buildTaskUpdate({ done: true }));
    await device.restart();
    expect(getTasks(device)).toMatchObject([{ title: 'Renamed', done: true }]);
  });

  test('a project of over 3 MB reopens offline', async () => {
    const { device, user, projectId } = await createSyncedDevice();
    await stack.db.$client.query(
      `INSERT INTO shopping_items (id, user_id, project_id, name, quantity, unit, bought, url)
       SELECT gen_random_uuid(), $1, $2, repeat('🧱', 100), 1, 'piece', false, $3 FROM generate_series(1, 2000)`,
      [user.id, projectId, `https://example.com/${'🧱'.repeat(300)}`],
    );
    await user.patch(`/projects/${projectId}`, { name: 'Large', updatedAt: new Date().toISOString() });
    await device.syncProjects();
    const expectedJson = JSON.stringify(device.state.projects);
    expect(Buffer.byteLength(expectedJson)).toBeGreaterThan(3 * 1024 * 1024);
    device.isOnline = false;
    await device.restart();
    expect(JSON.stringify(device.state.projects)).toBe(expectedJson);
  });
});
