import type { QueryKey } from '@tanstack/react-query';
import { deleteStoredQuery, queryClient } from '@/services/query-client';
import { removeFromPagedLists } from '../paged-list-cache';

export const ANALYSIS_LIST_KEY = ['analyses'];

export const getAnalysisKey = (id: string): QueryKey => ['analysis', id];

export function refreshAnalysisList(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ANALYSIS_LIST_KEY });
}

export function removeCachedAnalysis(id: string): void {
  removeFromPagedLists(ANALYSIS_LIST_KEY, id);
  void queryClient.invalidateQueries({ queryKey: getAnalysisKey(id), refetchType: 'none' });
  void deleteStoredQuery(getAnalysisKey(id));
  void refreshAnalysisList();
}
