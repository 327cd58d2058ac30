import type { Analysis } from '@renolark/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobFailure } from '@/components/jobs/JobFailure';
import { Screen } from '@/components/layout/Screen';
import { AiButton } from '@/components/quota/AiButton';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Tag';
import { useRetryAnalysis } from '@/hooks/inspiration/useAnalysisActions';
import { useAiAccess } from '@/hooks/quota/useAiAccess';
import { AnalysisHeader } from './AnalysisHeader';
import { DeleteAnalysisButton } from './DeleteAnalysisButton';
import { returnToInspiration } from './navigation';
import { Screenshot } from './Screenshot';

/** When the picture itself caused the failure, picking another is the main action. */
function RecoveryActions({ analysis }: { analysis: Analysis }): ReactElement {
  const { t } = useTranslation();
  const { handleDenial } = useAiAccess('analysis');
  const retry = useRetryAnalysis(analysis);
  const isCausedByPicture = analysis.errorCode === 'no_room' || analysis.errorCode === 'refused_content';
  const pickAction = { label: t('inspiration.failure.pickAnother'), onPress: returnToInspiration };

  function retryAnalysis(): void {
    retry.mutate(undefined, {
      onSuccess: ({ id }) => router.setParams({ id }),
      onError: (error) => handleDenial(error) && retry.reset(),
    });
  }

  return (
    <>
      <ErrorBanner error={retry.error} />
      {isCausedByPicture && <Button {...pickAction} />}
      <AiButton
        feature="analysis"
        variant={isCausedByPicture ? 'text' : 'main'}
        label={t('inspiration.failure.retry')}
        busyLabel={retry.isPending && t('inspiration.form.starting')}
        onPress={retryAnalysis}
      />
      {!isCausedByPicture && <Button variant="text" {...pickAction} />}
    </>
  );
}

export function FailedAnalysis({ analysis }: { analysis: Analysis }): ReactElement {
  const { t } = useTranslation();
  const errorCode = analysis.errorCode ?? 'model_error';
  return (
    <Screen header={<AnalysisHeader />} dock={<RecoveryActions analysis={analysis} />}>
      <Screenshot url={analysis.imageUrl}>
        <Tag tone="fault" icon="alert-circle-outline" label={t('makeover.tags.failed')} />
      </Screenshot>
      <JobFailure
        title={t(`inspiration.failure.${errorCode}.title`)}
        advice={t(`inspiration.failure.${errorCode}.advice`)}
      />
      <DeleteAnalysisButton analysisId={analysis.id} />
    </Screen>
  );
}
