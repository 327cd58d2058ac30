import {
  BASIC_QUOTA,
  getAccessDenial,
  getRemainingQuota,
  type JobKind,
  type Subscription,
} from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconLine } from '@/components/ui/IconLine';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/utils/format';

const LOW_QUOTA_THRESHOLD = 3;

export function QuotaMeter({
  subscription,
  kind,
}: {
  subscription: Subscription;
  kind: JobKind;
}): ReactElement {
  const { t } = useTranslation();
  const denial = getAccessDenial(subscription, kind);
  const remaining = getRemainingQuota(subscription, kind);
  if (denial === 'plan_required' || !subscription.periodEnd)
    return <Text>{t(`quota.plan_required.${kind}`)}</Text>;
  if (denial === 'payment_failed')
    return <IconLine icon="card-outline" tone="caution" text={t('quota.payment_failed')} />;
  if (remaining === null) return <IconLine icon="infinite-outline" text={t('quota.unlimited')} />;

  const values = { remaining, total: BASIC_QUOTA, date: formatDate(subscription.periodEnd) };
  return (
    <View className="gap-2">
      <Text isTabular>
        {t(subscription.cancelAtPeriodEnd ? 'quota.remainingUntilEnd' : 'quota.remaining', values)}
      </Text>
      <ProgressBar
        label={t(`quota.titles.${kind}`)}
        progress={remaining / BASIC_QUOTA}
        tone={remaining <= LOW_QUOTA_THRESHOLD ? 'caution' : 'brass'}
      />
    </View>
  );
}
