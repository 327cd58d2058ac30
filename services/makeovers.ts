import {
  createdMakeoverSchema,
  createPageSchema,
  makeoverSchema,
  makeoverSummarySchema,
  POLL_INTERVAL_SECONDS,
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

const POLL_INTERVAL_MS = POLL_INTERVAL_SECONDS * 1000;
const POLL_TIMEOUT_MS = 8000;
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

/** A held poll. It settles as soon as the status changes, and otherwise no earlier than the poll interval. */
export async function pollMakeover({ id, status }: Makeover, signal: AbortSignal): Promise<Makeover> {
  const intervalEndMs = Date.now() + POLL_INTERVAL_MS;
  const waitForIntervalEnd = (): Promise<void> =>
    new Promise((resolve) => setTimeout(resolve, Math.min(POLL_INTERVAL_MS, intervalEndMs - Date.now())));
  try {
    const headers = { Prefer: `wait=${POLL_INTERVAL_SECONDS}` };
    const makeover = await fetchJson(makeoverSchema, {
      url: `/makeovers/${id}`,
      headers,
      timeout: POLL_TIMEOUT_MS,
      signal,
    });
    if (makeover.status === status) await waitForIntervalEnd();
    return makeover;
  } catch (error) {
    await waitForIntervalEnd();
    throw error;
  }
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
