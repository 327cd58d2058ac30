import {
  analysisSchema,
  analysisSummarySchema,
  createPageSchema,
  type Analysis,
  type AnalysisSummary,
  type Page,
  type ReportReason,
} from '@renolark/contract';
import { fetchJson, sendRequest } from './http';
import { pollJob } from './job-polling';

const analysisPageSchema = createPageSchema(analysisSummarySchema);

/** Resolves as soon as the server has admitted the analysis. */
export function startAnalysis(imageUrl: string, idempotencyKey: string): Promise<Analysis> {
  return fetchJson(analysisSchema, {
    method: 'POST',
    url: '/analyses',
    data: { imageUrl },
    headers: { 'Idempotency-Key': idempotencyKey, Prefer: 'respond-async' },
  });
}

export function fetchAnalyses(cursor?: string): Promise<Page<AnalysisSummary>> {
  return fetchJson(analysisPageSchema, { url: '/analyses', params: { cursor } });
}

export function fetchAnalysis(id: string): Promise<Analysis> {
  return fetchJson(analysisSchema, { url: `/analyses/${encodeURIComponent(id)}` });
}

export function pollAnalysis({ id, status }: Analysis, signal: AbortSignal): Promise<Analysis> {
  return pollJob(analysisSchema, `/analyses/${id}`, status, signal);
}

export async function deleteAnalysis(id: string): Promise<void> {
  await sendRequest({ method: 'DELETE', url: `/analyses/${id}` });
}

export async function reportAnalysis(id: string, reason: ReportReason): Promise<void> {
  await sendRequest({ method: 'POST', url: `/analyses/${id}/report`, data: { reason } });
}
