import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnalysisHeader } from '@/components/inspiration/AnalysisHeader';
import { FailedAnalysis } from '@/components/inspiration/FailedAnalysis';
import { FinishedAnalysis } from '@/components/inspiration/FinishedAnalysis';
import { returnToInspiration } from '@/components/inspiration/navigation';
import { RunningAnalysis } from '@/components/inspiration/RunningAnalysis';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAnalysis } from '@/hooks/inspiration/useAnalyses';
import { useOutcomeHaptic } from '@/hooks/useOutcomeHaptic';
import { getErrorCode } from '@/utils/errors';

export default function AnalysisScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAnalysis(id);
  const analysis = getErrorCode(query.error) === 'not_found' ? undefined : query.data;
  useOutcomeHaptic(analysis?.status);

  if (analysis?.status === 'done') return <FinishedAnalysis key={id} analysis={analysis} />;
  if (analysis?.status === 'failed') return <FailedAnalysis analysis={analysis} />;
  if (analysis) return <RunningAnalysis analysis={analysis} hasPollFailed={query.isError} />;
  return (
    <Screen header={<AnalysisHeader />}>
      <QueryState
        query={query}
        skeleton={
          <>
            <Skeleton className="h-80" />
            <Skeleton className="h-24" />
          </>
        }
        notFound={
          <EmptyState
            icon="color-palette-outline"
            title={t('inspiration.notFound.title')}
            message={t('inspiration.notFound.message')}
            action={{ label: t('inspiration.progress.back'), onPress: returnToInspiration }}
          />
        }
      />
    </Screen>
  );
}
