import { type PaidPlan, type Subscription } from '@renolark/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useBillingAction, type BillingAction, type BillingOutcome } from '@/hooks/account/useBillingAction';
import { useOffers } from '@/hooks/account/useOffers';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePlatformServices } from '@/hooks/usePlatformServices';
import { showSnackbar } from '@/stores/snackbar';
import { playHaptic } from '@/utils/haptics';
import { goBack } from '@/utils/navigation';
import { getPlanChoice } from '@/utils/plan-choice';
import { LegalLinks } from '../LegalLinks';
import { BillingNotice } from './BillingNotice';
import { PlanAction } from './PlanAction';
import { PlanList } from './PlanList';
import { PlansBackdrop } from './PlansBackdrop';
import { PlanStatusCard } from './PlanStatusCard';

interface PlanChooserProps {
  subscription: Subscription;
  initialPlan: PaidPlan | undefined;
}

export function PlanChooser({ subscription, initialPlan }: PlanChooserProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deviceStore = usePlatformServices().billing?.provider;
  const offers = useOffers();
  const billingAction = useBillingAction();
  const [chosenPlan, setChosenPlan] = useState(initialPlan);

  const hasPlan = subscription.plan !== 'none';
  const selectedPlan = chosenPlan ?? (subscription.plan === 'pro' ? 'pro' : 'basic');
  const choice = getPlanChoice(subscription, selectedPlan, deviceStore);
  const provider = hasPlan ? subscription.provider : deviceStore;
  const lastAction = billingAction.variables;
  const pendingActionType = billingAction.isPending ? lastAction?.type : undefined;
  // A pending or unconfirmed purchase can complete in the background, which makes its notice obsolete.
  const isPurchaseGranted =
    lastAction?.type === 'purchase' && lastAction.plan === (subscription.nextPlan ?? subscription.plan);
  const lastOutcome = isPurchaseGranted ? undefined : billingAction.data;

  function reportOutcome(outcome: BillingOutcome): void {
    if (outcome === 'declined') playHaptic('error');
    if (outcome !== 'subscribed' && outcome !== 'restored' && outcome !== 'changeScheduled') return;
    playHaptic('success');
    if (outcome === 'changeScheduled') return;
    showSnackbar(t(`plans.outcomes.${outcome}`, { plan: t(`plans.names.${selectedPlan}`) }));
    goBack();
  }

  function runAction(action: BillingAction): void {
    if (!billingAction.isPending) billingAction.mutate(action, { onSuccess: reportOutcome });
  }

  return (
    <Screen
      header={
        <>
          {!subscription.provider && <PlansBackdrop />}
          <Header isModal>
            {deviceStore && (
              <Button
                variant="text"
                label={t('plans.restore')}
                isDisabled={!isOnline}
                busyLabel={pendingActionType === 'restore' && t('plans.restoring')}
                onPress={() => runAction({ type: 'restore' })}
                className="-mr-2"
              />
            )}
          </Header>
        </>
      }
      dock={
        <>
          <ErrorBanner error={billingAction.error} />
          <BillingNotice outcome={lastOutcome} />
          {lastOutcome === 'unconfirmed' && (
            <Button label={t('plans.checkAgain')} onPress={() => runAction({ type: 'restore' })} />
          )}
          {provider && choice !== 'unavailable' && lastOutcome !== 'unconfirmed' && (
            <PlanAction
              choice={choice}
              plan={selectedPlan}
              provider={provider}
              displayPrice={offers.data?.find(({ plan }) => plan === selectedPlan)?.displayPrice}
              periodEnd={subscription.periodEnd}
              pendingActionType={pendingActionType}
              onAction={runAction}
            />
          )}
          <LegalLinks className="-mb-3 -mt-2" />
        </>
      }
    >
      <View className={`justify-end gap-2 ${subscription.provider ? '' : 'max-h-44 grow'}`}>
        <Text role="heading" variant="page">
          {t(hasPlan ? 'plans.yourPlan' : 'plans.title')}
        </Text>
        {!subscription.provider && (
          <Text variant="detail" tone="ink-soft">
            {t('plans.pitch')}
          </Text>
        )}
      </View>
      <View className="gap-3">
        <PlanStatusCard
          subscription={subscription}
          onManage={(store) => runAction({ type: 'manage', provider: store })}
        />
        {choice === 'unavailable' && (
          <Banner
            tone="note"
            icon="storefront-outline"
            title={t('plans.unavailable.title')}
            message={
              provider
                ? t('plans.unavailable.withPlan', { store: t(`plans.stores.${provider}`) })
                : t('plans.unavailable.withoutPlan')
            }
          />
        )}
        <PlanList
          currentPlan={subscription.plan}
          selectedPlan={choice === 'unavailable' ? null : selectedPlan}
          onSelect={setChosenPlan}
        />
        {deviceStore && !hasPlan && (
          <Text variant="fine" tone="ink-faint" className="text-center">
            {t('plans.payment', { store: t(`plans.stores.${deviceStore}`) })}
          </Text>
        )}
      </View>
    </Screen>
  );
}
