import {
  createPageSchema,
  createPhaseSchema,
  createProjectSchema,
  createShoppingItemSchema,
  createTaskSchema,
  cursorQuerySchema,
  idParamsSchema,
  phaseSchema,
  PLANNER_RECORD_PATHS,
  PLANNER_UPDATE_SCHEMAS,
  projectDetailSchema,
  projectSchema,
  projectSummarySchema,
  shoppingItemSchema,
  taskSchema,
  type PlannerRecordKind,
} from '@renolark/contract';
import type { z } from 'zod';
import { createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import type { Database, Transaction } from '../../platform/database';
import { NO_CONTENT_RESPONSE, type Api } from '../../platform/feature';
import { createPhase, createProject, createShoppingItem, createTask } from './creation';
import { deleteRecord, updateRecord } from './modification';
import { listProjects, readProjectDetail, readRecord } from './queries';
import { runLockedWrite } from './tables';

const RECORD_SCHEMAS = {
  project: projectSchema,
  phase: phaseSchema,
  task: taskSchema,
  shoppingItem: shoppingItemSchema,
};

function registerWriteRoutes<Body>(
  api: Api,
  db: Database,
  kind: PlannerRecordKind,
  createSchema: z.ZodType<Body>,
  createRecord: (tx: Transaction, userId: string, body: Body) => Promise<string>,
): void {
  const path = PLANNER_RECORD_PATHS[kind];
  const recordSchema = RECORD_SCHEMAS[kind];

  api.post(
    path,
    { schema: { body: createSchema as z.ZodType, response: { 201: recordSchema } } },
    async ({ userId, body }, reply) => {
      const record = await runLockedWrite(db, userId, async (tx) => {
        const id = await createRecord(tx, userId, body as Body);
        return readRecord(tx, { kind, id, userId });
      });
      return reply.status(201).send(record);
    },
  );

  api.patch(
    `${path}/:id`,
    {
      schema: { params: idParamsSchema, body: PLANNER_UPDATE_SCHEMAS[kind], response: { 200: recordSchema } },
    },
    ({ userId, params: { id }, body }) =>
      runLockedWrite(db, userId, async (tx) => {
        await updateRecord(tx, { kind, id, userId }, body);
        return readRecord(tx, { kind, id, userId });
      }),
  );

  api.delete(
    `${path}/:id`,
    { schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE } },
    async ({ userId, params: { id } }, reply) => {
      const isKnownId = await runLockedWrite(db, userId, (tx) => deleteRecord(tx, { kind, id, userId }));
      if (!isKnownId) throw createNotFoundError(kind, id);
      reply.status(204);
    },
  );
}

export function registerPlannerRoutes(api: Api, context: ServerContext): void {
  const { db } = context;
  registerWriteRoutes(api, db, 'project', createProjectSchema, createProject);
  registerWriteRoutes(api, db, 'phase', createPhaseSchema, createPhase);
  registerWriteRoutes(api, db, 'task', createTaskSchema, createTask);
  registerWriteRoutes(api, db, 'shoppingItem', createShoppingItemSchema, createShoppingItem);

  api.get(
    '/projects',
    { schema: { querystring: cursorQuerySchema, response: { 200: createPageSchema(projectSummarySchema) } } },
    ({ userId, query }) => listProjects(context, userId, query.cursor),
  );

  api.get(
    '/projects/:id',
    { schema: { params: idParamsSchema, response: { 200: projectDetailSchema } } },
    ({ userId, params }) => readProjectDetail(context, userId, params.id),
  );
}
