import { getRemainingQuota, type JobKind } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useAiAccess } from '@/hooks/quota/useAiAccess';
import { useSubscription } from '@/hooks/quota/useSubscription';

/** The line above a job's start button: `lead` and what the job costs, or why it is locked. */
export function QuotaCostNote({ kind, lead }: { kind: JobKind; lead: string }): ReactElement {
  const { t } = useTranslation();
  const { lock } = useAiAccess(kind);
  const { data: subscription } = useSubscription();

  function getNote(): string {
    if (lock) return lock === 'offline' ? t('common.offline') : t(`errors.${lock}`);
    if (!subscription) return lead;
    const remaining = getRemainingQuota(subscription, kind);
    if (remaining === null) return `${lead} ${t('quota.cost.unlimited')}`;
    return `${lead} ${remaining === 1 ? t('quota.cost.last') : t('quota.cost.limited', { remaining })}`;
  }

  return (
    <Text variant="fine" tone="ink-soft" className="text-center">
      {getNote()}
    </Text>
  );
}
