import type { PaidPlan, StoreProvider } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { BillingAction } from '@/hooks/account/useBillingAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatDate } from '@/utils/format';
import type { PlanChoice } from '@/utils/plan-choice';

interface PlanActionProps {
  choice: Exclude<PlanChoice, 'unavailable'>;
  plan: PaidPlan;
  provider: StoreProvider;
  displayPrice: string | undefined;
  periodEnd: string | null;
  /** The type of the billing action in progress, if any. */
  pendingActionType: BillingAction['type'] | undefined;
  onAction(action: BillingAction): void;
}

/** The dock's main button, under the terms that pressing it accepts. */
export function PlanAction({
  choice,
  plan,
  provider,
  displayPrice,
  periodEnd,
  pendingActionType,
  onAction,
}: PlanActionProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isInForce = choice === 'current' || choice === 'scheduled';
  const opensStore = choice === 'resume' || choice === 'fixPayment';
  const action: BillingAction = opensStore ? { type: 'manage', provider } : { type: 'purchase', plan };
  const lacksPrice = !isInForce && !opensStore && displayPrice === undefined;
  const values = {
    plan: t(`plans.names.${plan}`),
    store: t(`plans.stores.${provider}`),
    price: displayPrice,
    date: periodEnd && formatDate(periodEnd),
  };

  function getTerms(): string {
    if (!isOnline && !isInForce) return t('plans.offline');
    return lacksPrice ? t('plans.priceMissing', values) : t(`plans.choices.${choice}.terms`, values);
  }

  return (
    <>
      <Text variant="fine" tone="ink-soft" className="text-center">
        {getTerms()}
      </Text>
      <Button
        label={t(`plans.choices.${choice}.action`, values)}
        isDisabled={isInForce || lacksPrice || !isOnline}
        busyLabel={pendingActionType === action.type && t('plans.waitingForStore')}
        onPress={() => onAction(action)}
      />
    </>
  );
}
