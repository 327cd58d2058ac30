import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QuotaMeter } from '@/components/quota/QuotaMeter';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useSubscription } from '@/hooks/quota/useSubscription';

/** Renders nothing for Pro, which has no quota to show. */
export function AnalysisQuotaCard(): ReactElement | null {
  const { t } = useTranslation();
  const { data: subscription } = useSubscription();
  if (!subscription || subscription.plan === 'pro') return null;
  return (
    <Card isFeatured className="gap-2">
      <Text variant="kicker">{t('quota.titles.analysis')}</Text>
      <QuotaMeter subscription={subscription} kind="analysis" />
    </Card>
  );
}
