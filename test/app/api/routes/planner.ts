import { randomUUID } from 'node:crypto';
import { PLANNER_RECORD_PATHS } from '@renolark/contract';
import { applyEdit } from '@/utils/planner/apply-edit';
import { DEFAULT_FIELDS } from '../../../support/planner-records';

const createRecord = (fields) => ({ id: randomUUID(), updatedAt: '2020-01-01T00:00:00.000Z', ...fields });

/** `phases` (each with `tasks`) and `shoppingItems` hold only the fields that differ from the defaults. */
export function createProject({ phases = [], shoppingItems = [], ...fields } = {}) {
  const project = createRecord(DEFAULT_FIELDS.project);
  const projectId = project.id;
  return {
    ...project,
    createdAt: project.updatedAt,
    revision: 1,
    makeovers: [],
    phases: phases.map(({ name, tasks = [] }, position) => {
      const phase = createRecord({ projectId, name, position });
      return {
        ...phase,
        tasks: tasks.map((task) => createRecord({ ...DEFAULT_FIELDS.task, phaseId: phase.id, ...task })),
      };
    }),
    shoppingItems: shoppingItems.map((item) =>
      createRecord({ ...DEFAULT_FIELDS.shoppingItem, projectId, ...item }),
    ),
    ...fields,
  };
}

export function registerRoutes(api) {
  const { records } = api;
  records.projects = [];
  records.retailers = [
    {
      id: randomUUID(),
      name: 'OBI',
      searchUrlTemplate: 'https://www.obi.de/search/{q}/',
      categories: ['building_supplies'],
    },
    {
      id: randomUUID(),
      name: 'Hornbach',
      searchUrlTemplate: 'https://www.hornbach.de/s/{q}',
      categories: ['building_supplies'],
    },
  ];

  function saveEdit(action, kind, { id, updatedAt, projectId, ...fields }) {
    projectId ??= records.projects.find((project) => JSON.stringify(project).includes(id))?.id;
    records.projects = applyEdit(records.projects, { action, kind, id, projectId, fields }, updatedAt);
  }

  api.setRoute('GET /retailers', () => ({ items: records.retailers, nextCursor: null }));
  api.setRoute('GET /projects', () => ({ items: records.projects, nextCursor: null }));
  api.setRoute(
    'GET /projects/:id',
    ({ params }) => records.projects.find(({ id }) => id === params.id) ?? api.throwError('not_found'),
  );
  for (const [kind, path] of Object.entries(PLANNER_RECORD_PATHS)) {
    api.setRoute(`POST ${path}`, ({ body }) => saveEdit('create', kind, body));
    api.setRoute(`PATCH ${path}/:id`, ({ params, body }) => saveEdit('update', kind, { ...body, ...params }));
    api.setRoute(`DELETE ${path}/:id`, ({ params }) => saveEdit('delete', kind, params));
  }
}
