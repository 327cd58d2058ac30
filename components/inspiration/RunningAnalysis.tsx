import type { Analysis } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobProgress } from '@/components/jobs/JobProgress';
import { ScanOverlay } from '@/components/jobs/ScanOverlay';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { AnalysisHeader } from './AnalysisHeader';
import { returnToInspiration } from './navigation';
import { Screenshot } from './Screenshot';

const ESTIMATED_SECONDS = 15;

export function RunningAnalysis({
  analysis,
  hasPollFailed,
}: {
  analysis: Analysis;
  hasPollFailed: boolean;
}): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'inspiration.progress' });
  return (
    <Screen
      header={<AnalysisHeader />}
      dock={
        <>
          <Text variant="fine" tone="ink-soft" className="text-center">
            {t('leaveNote')}
          </Text>
          <Button variant="outlined" label={t('back')} onPress={returnToInspiration} />
        </>
      }
    >
      <Screenshot url={analysis.imageUrl}>
        <ScanOverlay />
      </Screenshot>
      <JobProgress
        title={t('title')}
        createdAt={analysis.createdAt}
        estimatedSeconds={ESTIMATED_SECONDS}
        hasPollFailed={hasPollFailed}
      />
    </Screen>
  );
}
