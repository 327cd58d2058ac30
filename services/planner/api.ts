import {
  createPageSchema,
  PLANNER_RECORD_PATHS,
  projectDetailSchema,
  projectSummarySchema,
  type ProjectDetail,
  type ProjectSummary,
} from '@renolark/contract';
import { ignoreNotFound } from '@/utils/errors';
import type { QueueEntry } from './storage';

/** Resolves to the unparsed response body, and rejects with an `AppError`. */
export type Transport = (request: {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  url: string;
  data?: object;
}) => Promise<unknown>;

const projectPageSchema = createPageSchema(projectSummarySchema);

export function sendEdit(sendRequest: Transport, { edit, updatedAt }: QueueEntry): Promise<unknown> {
  const { id, projectId } = edit;
  if (edit.action === 'attach')
    return sendRequest({ method: 'PATCH', url: `/makeovers/${id}`, data: { projectId } });
  const path = PLANNER_RECORD_PATHS[edit.kind];
  switch (edit.action) {
    case 'create':
      return sendRequest({ method: 'POST', url: path, data: { ...edit.fields, id, projectId, updatedAt } });
    case 'update':
      return sendRequest({ method: 'PATCH', url: `${path}/${id}`, data: { ...edit.fields, updatedAt } });
    case 'delete':
      return sendRequest({ method: 'DELETE', url: `${path}/${id}` }).catch(ignoreNotFound);
  }
}

async function fetchSummaries(sendRequest: Transport, cursor = ''): Promise<ProjectSummary[]> {
  const url = cursor ? `/projects?cursor=${encodeURIComponent(cursor)}` : '/projects';
  const { items, nextCursor } = projectPageSchema.parse(await sendRequest({ method: 'GET', url }));
  return nextCursor ? [...items, ...(await fetchSummaries(sendRequest, nextCursor))] : items;
}

/** Resolves to `cached` itself when nothing changed, and to undefined when the project was just deleted. */
async function refreshProject(
  sendRequest: Transport,
  { id, revision, makeovers }: ProjectSummary,
  cached: ProjectDetail | undefined,
): Promise<ProjectDetail | undefined> {
  if (cached?.revision === revision)
    return JSON.stringify(cached.makeovers) === JSON.stringify(makeovers) ? cached : { ...cached, makeovers };
  const body = await sendRequest({ method: 'GET', url: `/projects/${id}` }).catch(ignoreNotFound);
  return body === undefined ? undefined : projectDetailSchema.parse(body);
}

/** Resolves to all of the user's projects, and downloads only those whose revision is not in `cachedProjects`. */
export async function fetchProjects(
  sendRequest: Transport,
  cachedProjects: ProjectDetail[],
): Promise<ProjectDetail[]> {
  const projects: ProjectDetail[] = [];
  // Sequential, because parallel downloads on a slow connection would all exceed the request timeout.
  for (const summary of await fetchSummaries(sendRequest)) {
    const cached = cachedProjects.find(({ id }) => id === summary.id);
    const project = await refreshProject(sendRequest, summary, cached);
    if (project) projects.push(project);
  }
  return projects;
}
