import { isJobOpen, type Analysis } from '@renolark/contract';
import type { QueryKey } from '@tanstack/react-query';
import { deleteStoredQuery, queryClient } from '@/services/query-client';
import { removeFromPagedLists } from '../paged-list-cache';

export const ANALYSIS_LIST_KEY = ['analyses'];

export const getAnalysisKey = (id: string): QueryKey => ['analysis', id];

export function refreshAnalysisList(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ANALYSIS_LIST_KEY });
}

/** Lets the progress screen open without a request. A finished analysis is left to load, which updates the quota. */
export function cacheStartedAnalysis(analysis: Analysis): void {
  if (isJobOpen(analysis.status)) queryClient.setQueryData(getAnalysisKey(analysis.id), analysis);
}

export function removeCachedAnalysis(id: string): void {
  removeFromPagedLists(ANALYSIS_LIST_KEY, id);
  void queryClient.invalidateQueries({ queryKey: getAnalysisKey(id), refetchType: 'none' });
  void deleteStoredQuery(getAnalysisKey(id));
  void refreshAnalysisList();
}
