import type { PaidPlan } from '@renolark/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { saveQueryData } from '@/services/query-client';
import { submitReceipt } from '@/services/subscription';
import { useSessionStore } from '@/stores/session';
import { SUBSCRIPTION_QUERY_KEY } from '../quota/useSubscription';
import { usePlatformServices } from '../usePlatformServices';

export function usePurchase(): UseMutationResult<void, Error, PaidPlan> {
  const { billing } = usePlatformServices();
  const session = useSessionStore((state) => state.session);
  return useMutation({
    async mutationFn(plan) {
      const receipt = session && (await billing?.purchase(plan, session.user.id));
      if (receipt) saveQueryData(SUBSCRIPTION_QUERY_KEY, await submitReceipt(receipt));
    },
  });
}
