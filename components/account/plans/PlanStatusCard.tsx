import type { StoreProvider, Subscription } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/utils/format';

const STATE_ICONS = {
  renewing: { name: 'checkmark-circle-outline', tone: 'ok' },
  changing: { name: 'swap-horizontal-outline', tone: 'note' },
  ending: { name: 'time-outline', tone: 'note' },
} as const;

interface PlanStatusCardProps {
  subscription: Subscription;
  onManage(provider: StoreProvider): void;
}

/** Says in words what happens to the subscription next. Renders nothing for a user who never subscribed. */
export function PlanStatusCard({ subscription, onManage }: PlanStatusCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { plan, nextPlan, status, provider, periodEnd, cancelAtPeriodEnd } = subscription;
  if (!provider || !periodEnd) return null;
  const date = formatDate(periodEnd);
  if (plan === 'none') {
    return <Banner tone="note" icon="time-outline" message={t('plans.status.ended', { date })} />;
  }

  const values = {
    date,
    plan: t(`plans.names.${plan}`),
    nextPlan: t(`plans.names.${nextPlan ?? plan}`),
    store: t(`plans.stores.${provider}`),
  };
  const manage = (): void => onManage(provider);
  if (status === 'past_due') {
    return (
      <Banner
        tone="caution"
        icon="card-outline"
        title={t('plans.status.pastDue.title')}
        message={t('plans.status.pastDue.message')}
        action={{ label: t('plans.cancel'), onPress: manage }}
      />
    );
  }

  const state = cancelAtPeriodEnd ? 'ending' : nextPlan ? 'changing' : 'renewing';
  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <Icon {...STATE_ICONS[state]} />
        <View aria-live="polite" className="flex-1 gap-1">
          <Text variant="item">{t(`plans.status.${state}.title`, values)}</Text>
          <Text variant="detail" tone="ink-soft">
            {t(`plans.status.${state}.message`, values)}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button variant="outlined" label={t('plans.manage')} onPress={manage} className="grow basis-32" />
        {!cancelAtPeriodEnd && (
          <Button variant="outlined" label={t('plans.cancel')} onPress={manage} className="grow basis-32" />
        )}
      </View>
    </Card>
  );
}
