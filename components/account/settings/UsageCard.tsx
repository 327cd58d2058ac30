import { JOB_KINDS, type Subscription } from '@renolark/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuotaMeter } from '@/components/quota/QuotaMeter';
import { ErrorBanner } from '@/components/ui/Banner';
import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSubscription } from '@/hooks/quota/useSubscription';

const openPlans = (): void => router.push('/plans');

function getPlanRowKey(subscription: Subscription | undefined): 'choose' | 'fixPayment' | 'manage' {
  if (!subscription || subscription.plan === 'none') return 'choose';
  return subscription.status === 'past_due' ? 'fixPayment' : 'manage';
}

export function UsageCard(): ReactElement {
  const { t } = useTranslation();
  const { data: subscription, error, isLoading, refetch } = useSubscription();
  if (isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-60" />
      </SkeletonGroup>
    );
  }
  return (
    <>
      {!subscription && (
        <ErrorBanner error={error} action={{ label: t('common.reload'), onPress: refetch }} />
      )}
      <ListCard>
        {subscription && (
          <Touchable role="link" onPress={openPlans} className="gap-4 rounded-card p-4">
            {JOB_KINDS.map((kind) => (
              <View key={kind} className="gap-1">
                <Text variant="label" tone="brass">
                  {t(`quota.titles.${kind}`)}
                </Text>
                <QuotaMeter subscription={subscription} kind={kind} />
              </View>
            ))}
          </Touchable>
        )}
        <Row
          icon="card-outline"
          title={t(`settings.planRow.${getPlanRowKey(subscription)}`)}
          onPress={openPlans}
        />
      </ListCard>
    </>
  );
}
