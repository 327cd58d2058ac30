import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { useBillingAction } from '@/hooks/account/useBillingAction';
import { useSubscription } from '@/hooks/quota/useSubscription';

/** Says what deleting the account does to its subscription. */
export function SubscriptionDeletionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { data: subscription } = useSubscription();
  const billingAction = useBillingAction();
  if (!subscription)
    return <Banner tone="caution" icon="card-outline" message={t('settings.deletion.planUnknown')} />;
  if (subscription.plan === 'none') return null;
  if (subscription.cancelAtPeriodEnd) {
    return (
      <Banner tone="ok" icon="checkmark-circle-outline" message={t('settings.deletion.planCancelled')} />
    );
  }
  if (subscription.provider === 'play_store') {
    return <Banner tone="note" icon="card-outline" message={t('settings.deletion.playStore')} />;
  }
  return (
    <>
      <Banner
        tone="caution"
        icon="card-outline"
        title={t('settings.deletion.appStore.title')}
        message={t('settings.deletion.appStore.message')}
        action={{
          label: t('plans.cancel'),
          onPress: () => billingAction.mutate({ type: 'manage', provider: 'app_store' }),
        }}
      />
      <ErrorBanner error={billingAction.error} />
    </>
  );
}
