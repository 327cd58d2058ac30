import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { useDeleteAnalysis } from '@/hooks/inspiration/useAnalysisActions';
import { returnToInspiration } from './navigation';

export function DeleteAnalysisButton({ analysisId }: { analysisId: string }): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteAnalysis(analysisId);
  return (
    <DeleteButton
      texts={t('inspiration.delete', { returnObjects: true })}
      deletion={deletion}
      onDeleted={returnToInspiration}
    />
  );
}
