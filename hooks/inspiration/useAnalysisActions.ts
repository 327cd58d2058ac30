import type { Analysis, ReportReason } from '@renolark/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { deleteAnalysis, reportAnalysis, startAnalysis } from '@/services/analyses';
import { ignoreNotFound } from '@/utils/errors';
import { cacheStartedAnalysis, refreshAnalysisList, removeCachedAnalysis } from './analysis-cache';

async function deleteAndUncache(id: string): Promise<void> {
  await deleteAnalysis(id).catch(ignoreNotFound);
  removeCachedAnalysis(id);
}

export function useDeleteAnalysis(id: string): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => deleteAndUncache(id) });
}

/** Starts a new analysis of a failed one's image, which then replaces it. */
export function useRetryAnalysis({ id, imageUrl }: Analysis): UseMutationResult<Analysis, Error, void> {
  return useMutation({
    mutationFn: () => startAnalysis(imageUrl, `retry-${id}`),
    onSuccess(analysis) {
      cacheStartedAnalysis(analysis);
      deleteAndUncache(id).catch(refreshAnalysisList);
    },
  });
}

export function useReportAnalysis(id: string): UseMutationResult<void, Error, ReportReason> {
  return useMutation({ mutationFn: (reason) => reportAnalysis(id, reason) });
}
