import { PAID_PLANS } from '@renolark/contract';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { PlanChooser } from '@/components/account/plans/PlanChooser';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { refreshSubscription, useSubscription } from '@/hooks/quota/useSubscription';

export default function PlansScreen(): ReactElement {
  const params = useLocalSearchParams<{ plan?: string }>();
  const query = useSubscription();
  // The store can change the subscription at any time, and a purchase must not start from a stale one.
  useEffect(() => void refreshSubscription(), []);

  if (query.data) {
    return (
      <PlanChooser subscription={query.data} initialPlan={PAID_PLANS.find((plan) => plan === params.plan)} />
    );
  }
  const skeleton = (
    <>
      <Skeleton className="mb-2 h-9 w-3/4" />
      <Skeleton className="h-44" />
      <Skeleton className="h-44" />
    </>
  );
  return (
    <Screen header={<Header isModal />}>
      <QueryState query={query} skeleton={skeleton} />
    </Screen>
  );
}
