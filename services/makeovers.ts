import {
  createdMakeoverSchema,
  createPageSchema,
  makeoverSchema,
  makeoverSummarySchema,
  type CreatedMakeover,
  type CreateMakeoverRequest,
  type Makeover,
  type MakeoverListQuery,
  type MakeoverSummary,
  type Page,
  type ReportReason,
  type UpdateMakeoverRequest,
} from '@renolark/contract';
import { fetchJson, sendRequest } from './http';
import { pollJob } from './job-polling';

const makeoverPageSchema = createPageSchema(makeoverSummarySchema);

export function createMakeover(
  data: CreateMakeoverRequest,
  idempotencyKey: string,
): Promise<CreatedMakeover> {
  return fetchJson(createdMakeoverSchema, {
    method: 'POST',
    url: '/makeovers',
    data,
    headers: { 'Idempotency-Key': idempotencyKey },
  });
}

export function fetchMakeovers(params: MakeoverListQuery): Promise<Page<MakeoverSummary>> {
  return fetchJson(makeoverPageSchema, { url: '/makeovers', params });
}

export function fetchMakeover(id: string): Promise<Makeover> {
  return fetchJson(makeoverSchema, { url: `/makeovers/${encodeURIComponent(id)}` });
}

export function pollMakeover({ id, status }: Makeover, signal: AbortSignal): Promise<Makeover> {
  return pollJob(makeoverSchema, `/makeovers/${id}`, status, signal);
}

export function updateMakeover(id: string, data: UpdateMakeoverRequest): Promise<Makeover> {
  return fetchJson(makeoverSchema, { method: 'PATCH', url: `/makeovers/${id}`, data });
}

export async function deleteMakeover(id: string): Promise<void> {
  await sendRequest({ method: 'DELETE', url: `/makeovers/${id}` });
}

export async function reportMakeover(id: string, reason: ReportReason): Promise<void> {
  await sendRequest({ method: 'POST', url: `/makeovers/${id}/report`, data: { reason } });
}
