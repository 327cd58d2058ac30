import { randomUUID } from 'node:crypto';

export const DEFAULT_FIELDS = {
  project: { name: 'Bathroom', roomType: 'bathroom', budgetEur: null, phaseOrder: [] },
  phase: { name: 'Plan' },
  task: { title: 'Measure', done: false, dueDate: null, proRequired: false, sourceKey: null },
  shoppingItem: {
    name: 'Grout',
    quantity: 1,
    unit: 'piece',
    packSize: null,
    priceEur: null,
    retailerId: null,
    url: null,
    bought: false,
    sourceKey: null,
  },
};

export const getTimestamp = (offsetMs = 0) => new Date(Date.now() + offsetMs).toISOString();

export function postRecord(user, path, fields) {
  return user.post(path, { id: randomUUID(), updatedAt: getTimestamp(), ...fields });
}

export const fetchProject = async (user, id) => (await user.get(`/projects/${id}`)).body;

/** Creates a project through the API, with every record dated an hour ago, and resolves to its detail. */
export async function seedProject(user, { phases = [], shoppingItems = [], ...fields } = {}) {
  const updatedAt = getTimestamp(-3_600_000);
  async function createRecord(path, recordFields) {
    const { status, body } = await postRecord(user, path, { updatedAt, ...recordFields });
    if (status !== 201) throw new Error(`POST ${path} returned ${JSON.stringify(body)}`);
    return body.id;
  }
  const projectId = await createRecord('/projects', { name: 'Bathroom', roomType: 'bathroom', ...fields });
  for (const { tasks = [], ...phase } of phases) {
    const phaseId = await createRecord('/phases', { projectId, ...phase });
    for (const task of tasks) await createRecord('/tasks', { phaseId, ...task });
  }
  for (const item of shoppingItems)
    await createRecord('/shopping-items', { projectId, quantity: 1, ...item });
  return fetchProject(user, projectId);
}
