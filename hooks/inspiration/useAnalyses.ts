import type { Analysis, AnalysisSummary } from '@renolark/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { fetchAnalyses, fetchAnalysis, pollAnalysis } from '@/services/analyses';
import { useJob } from '../jobs/useJob';
import { usePagedList, type PagedList } from '../usePagedList';
import { ANALYSIS_LIST_KEY, getAnalysisKey, refreshAnalysisList } from './analysis-cache';

export function useAnalysisList(): PagedList<AnalysisSummary> {
  return usePagedList(ANALYSIS_LIST_KEY, fetchAnalyses);
}

export function useAnalysis(id: string, isEnabled = true): UseQueryResult<Analysis> {
  return useJob(
    {
      queryKey: getAnalysisKey(id),
      fetchJob: () => fetchAnalysis(id),
      pollJob: pollAnalysis,
      refreshLists: refreshAnalysisList,
    },
    isEnabled,
  );
}
