import { PAID_PLANS, type PaidPlan, type Plan } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorBanner } from '@/components/ui/Banner';
import { useOffers } from '@/hooks/account/useOffers';
import { useIsOnline } from '@/hooks/useIsOnline';
import { playHaptic } from '@/utils/haptics';
import { PlanCard } from './PlanCard';

interface PlanListProps {
  currentPlan: Plan;
  /** Null shows the plans for comparison only. */
  selectedPlan: PaidPlan | null;
  onSelect(plan: PaidPlan): void;
}

export function PlanList({ currentPlan, selectedPlan, onSelect }: PlanListProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: offers, error, isLoading, refetch } = useOffers();

  function selectPlan(plan: PaidPlan): void {
    playHaptic('selection');
    onSelect(plan);
  }

  return (
    <>
      {isOnline && !offers && (
        <ErrorBanner error={error} action={{ label: t('common.reload'), onPress: refetch }} />
      )}
      <View role={selectedPlan ? 'radiogroup' : 'group'} aria-label={t('plans.title')} className="gap-3">
        {PAID_PLANS.map((plan) => (
          <PlanCard
            key={plan}
            plan={plan}
            displayPrice={offers?.find((offer) => offer.plan === plan)?.displayPrice}
            isPriceLoading={isLoading}
            isCurrent={plan === currentPlan}
            isSelected={plan === selectedPlan}
            onSelect={selectedPlan ? () => selectPlan(plan) : undefined}
          />
        ))}
      </View>
    </>
  );
}
