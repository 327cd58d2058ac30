import { randomUUID } from 'node:crypto';
import { MAX_PLANNER_RECORD_COUNTS } from '@renolark/contract';
import { describe, expect, test, vi } from 'vitest';
import { fetchProject, getTimestamp, postRecord, seedProject } from '../support/planner-records';
import { startTestStack } from './support/test-stack';

const stack = await startTestStack();

async function createPlan(accountState = { plan: 'none' }) {
  const user = await stack.createUser(accountState);
  const project = await seedProject(user, {
    phases: [{ name: 'A', tasks: [{ title: 'Measure' }] }, { name: 'B' }, { name: 'C' }],
    shoppingItems: [{ name: 'Grout' }],
  });
  const [phase] = project.phases;
  return { user, project, phase, task: phase.tasks[0], item: project.shoppingItems[0] };
}

const patchRecord = (user, path, fields, offsetMs = 0) =>
  user.patch(path, { ...fields, updatedAt: getTimestamp(offsetMs) });

describe('creation', () => {
  test('minimal records get their defaults, without a plan', async () => {
    const { project } = await createPlan();
    expect(project).toMatchObject({
      budgetEur: null,
      phases: [{ position: 0, tasks: [{ done: false, dueDate: null }] }, { position: 1 }, { position: 2 }],
      shoppingItems: [{ unit: 'piece', priceEur: null, url: null, bought: false }],
      makeovers: [],
    });
  });

  test('a record sent ten times at once is stored once', async () => {
    const { user, project } = await createPlan();
    const item = { id: randomUUID(), projectId: project.id, name: 'Tiles', quantity: 1 };
    const responses = await Promise.all(
      Array.from({ length: 10 }, () => postRecord(user, '/shopping-items', item)),
    );
    expect(responses.map(({ status }) => status)).toEqual(Array(10).fill(201));
    expect((await fetchProject(user, project.id)).shoppingItems).toHaveLength(2);
  });

  test('a replayed creation undoes no later edit', async () => {
    const { user, task } = await createPlan();
    await patchRecord(user, `/tasks/${task.id}`, { done: true });
    const { body } = await postRecord(user, '/tasks', { ...task, updatedAt: getTimestamp() });
    expect(body.done).toBe(true);
  });

  test('a known sourceKey returns the existing item', async () => {
    const { user, project } = await createPlan();
    const item = { projectId: project.id, name: 'Tiles', quantity: 1, sourceKey: 'material:1' };
    const first = await postRecord(user, '/shopping-items', item);
    expect((await postRecord(user, '/shopping-items', item)).body.id).toBe(first.body.id);
  });

  test("a task's sourceKey is unique across the project's phases", async () => {
    const { user, project } = await createPlan();
    const postTask = ({ id }) =>
      postRecord(user, '/tasks', { phaseId: id, title: 'Book', sourceKey: 'safety:gas' });
    const first = await postTask(project.phases[0]);
    expect((await postTask(project.phases[1])).body.id).toBe(first.body.id);
  });

  test('an item whose retailer no longer exists is stored without one', async () => {
    const { user, project } = await createPlan();
    const item = { projectId: project.id, name: 'Tiles', quantity: 1, retailerId: randomUUID() };
    expect((await postRecord(user, '/shopping-items', item)).body).toMatchObject({
      name: 'Tiles',
      retailerId: null,
    });
  });

  test('concurrent creations stop at the limit', async () => {
    const { user, project } = await createPlan();
    const postPhase = () => postRecord(user, '/phases', { projectId: project.id, name: 'More' });
    const responses = await Promise.all(Array.from({ length: MAX_PLANNER_RECORD_COUNTS.phase }, postPhase));
    expect(responses.filter(({ body }) => body.code === 'limit_exceeded')).toHaveLength(
      project.phases.length,
    );
  });
});

describe('validation', async () => {
  const { user, project, task, item } = await createPlan();
  const paths = {
    project: `/projects/${project.id}`,
    task: `/tasks/${task.id}`,
    item: `/shopping-items/${item.id}`,
  };

  test.each([
    ['project', { name: ' ' }],
    ['project', { name: 'x'.repeat(61) }],
    ['project', { budgetEur: -1 }],
    ['task', { title: 'a\0b' }],
    ['task', { dueDate: '2027-02-30' }],
    ['task', { dueDate: '0000-01-01' }],
    ['item', { quantity: 0 }],
    ['item', { quantity: 0.0001 }],
    ['item', { priceEur: 1.005 }],
    ['item', { priceEur: 1e12 }],
    ['item', { url: 'javascript:alert(1)' }],
  ])('a %s with %j is refused', async (kind, fields) => {
    expect((await patchRecord(user, paths[kind], fields)).body.code).toBe('invalid_request');
  });
});

describe('last-write-wins', () => {
  test('an older write loses only the fields that a newer one set', async () => {
    const { user, task } = await createPlan();
    await patchRecord(user, `/tasks/${task.id}`, { title: 'Newer' });
    const { body } = await patchRecord(user, `/tasks/${task.id}`, { title: 'Older', done: true }, -1000);
    expect(body).toMatchObject({ title: 'Newer', done: true });
  });

  test('a future timestamp does not block later writes', async () => {
    const { user, task } = await createPlan();
    await user.patch(`/tasks/${task.id}`, { title: 'Future', updatedAt: '9999-01-01T00:00:00Z' });
    expect((await patchRecord(user, `/tasks/${task.id}`, { title: 'Later' })).body.title).toBe('Later');
  });

  test('null clears an optional field', async () => {
    const { user, item } = await createPlan();
    await patchRecord(user, `/shopping-items/${item.id}`, { priceEur: 12.9 });
    expect(
      (await patchRecord(user, `/shopping-items/${item.id}`, { priceEur: null })).body.priceEur,
    ).toBeNull();
  });
});

describe('phase order', () => {
  const getNames = ({ phases }) => phases.map(({ name }) => name);

  test('phaseOrder ignores unknown ids and puts unlisted phases last', async () => {
    const { user, project } = await createPlan();
    await patchRecord(user, `/projects/${project.id}`, { phaseOrder: [randomUUID(), project.phases[2].id] });
    expect(getNames(await fetchProject(user, project.id))).toEqual(['C', 'A', 'B']);
  });

  test('position orders the phases that phaseOrder does not list', async () => {
    const phases = [
      { name: 'Second', position: 1 },
      { name: 'First', position: 0 },
    ];
    expect(getNames(await seedProject(await stack.createUser(), { phases }))).toEqual(['First', 'Second']);
  });
});

describe('deletion', () => {
  test('a deleted record cannot be created again', async () => {
    const { user, item } = await createPlan();
    await user.delete(`/shopping-items/${item.id}`);
    expect((await postRecord(user, '/shopping-items', item)).status).toBe(404);
  });

  test('a deletion that overtakes the creation wins', async () => {
    const { user, phase } = await createPlan();
    const id = randomUUID();
    await user.delete(`/tasks/${id}`);
    expect((await postRecord(user, '/tasks', { id, phaseId: phase.id, title: 'Late' })).status).toBe(404);
  });

  test('a repeated deletion succeeds', async () => {
    const { user, task } = await createPlan();
    await user.delete(`/tasks/${task.id}`);
    expect((await user.delete(`/tasks/${task.id}`)).status).toBe(204);
  });

  test('deleting a phase deletes its tasks', async () => {
    const { user, phase, task } = await createPlan();
    await user.delete(`/phases/${phase.id}`);
    expect((await patchRecord(user, `/tasks/${task.id}`, { done: true })).status).toBe(404);
  });

  test('deleting a project keeps its makeover', async () => {
    const { user, project } = await createPlan({ plan: 'basic' });
    const makeover = await user.generateMakeover({ projectId: project.id });
    await user.delete(`/projects/${project.id}`);
    expect((await user.get(`/makeovers/${makeover.id}`)).body).toMatchObject({
      status: 'done',
      projectId: null,
    });
  });

  test('deleting a makeover keeps the shopping list', async () => {
    const { user, project } = await createPlan({ plan: 'basic' });
    const makeover = await user.generateMakeover({ projectId: project.id });
    await user.delete(`/makeovers/${makeover.id}`);
    expect(await fetchProject(user, project.id)).toMatchObject({
      makeovers: [],
      shoppingItems: project.shoppingItems,
    });
  });
});

describe('reading', () => {
  test("another user can neither read nor change a project's records", async () => {
    const { user, project, phase, task, item } = await createPlan();
    const otherUser = await stack.createUser();
    const paths = [
      `/projects/${project.id}`,
      `/phases/${phase.id}`,
      `/tasks/${task.id}`,
      `/shopping-items/${item.id}`,
    ];
    const responses = await Promise.all([
      otherUser.get(`/projects/${project.id}`),
      postRecord(otherUser, '/projects', { id: project.id, name: 'Mine', roomType: 'other' }),
      postRecord(otherUser, '/phases', { projectId: project.id, name: 'Mine' }),
      postRecord(otherUser, '/tasks', { phaseId: phase.id, title: 'Mine' }),
      postRecord(otherUser, '/shopping-items', { projectId: project.id, name: 'Mine', quantity: 1 }),
      ...paths.map((path) => patchRecord(otherUser, path, { name: 'Mine', title: 'Mine' })),
      ...paths.map((path) => otherUser.delete(path)),
    ]);
    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([404]));
    expect((await otherUser.get('/projects')).body.items).toEqual([]);
    expect(await fetchProject(user, project.id)).toEqual(project);
  });

  test('the number of queries does not grow with the project', async () => {
    const { user, project } = await createPlan();
    const phases = Array(10).fill({ name: 'Phase', tasks: [{ title: 'Task' }] });
    const largeProject = await seedProject(user, { phases, shoppingItems: Array(10).fill({ name: 'Item' }) });
    async function countQueries({ id }) {
      const querySpy = vi.spyOn(stack.db.$client, 'query');
      await fetchProject(user, id);
      // The worker shares the pool, so only queries of the planner's tables are counted.
      const queryCount = querySpy.mock.calls.filter(([query]) =>
        /"(projects|phases|tasks|shopping_items)"/.test(query.text),
      ).length;
      querySpy.mockRestore();
      return queryCount;
    }
    expect([await countQueries(project), await countQueries(largeProject)]).toEqual([4, 4]);
  });
});
