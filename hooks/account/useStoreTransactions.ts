import { useEffect } from 'react';
import type { Billing, StoreTransaction } from '@/services/platform/types';
import { useOnReconnect } from '../useOnReconnect';
import { usePlatformServices } from '../usePlatformServices';
import { submitTransaction } from './submit-transaction';

/** A failure is not shown: the transaction stays unfinished and is sent again on the next reconnection. */
async function submitInBackground(transaction: StoreTransaction): Promise<void> {
  await submitTransaction(transaction).catch(() => undefined);
}

async function submitUnfinishedTransactions(billing: Billing): Promise<void> {
  for (const transaction of await billing.getUnfinishedTransactions()) await submitInBackground(transaction);
}

/** Sends the server renewals, approved purchases and purchases that were interrupted. */
export function useStoreTransactions(): void {
  const { billing } = usePlatformServices();
  useEffect(() => {
    if (!billing) return undefined;
    void submitUnfinishedTransactions(billing);
    return billing.watchTransactions(submitInBackground);
  }, [billing]);
  useOnReconnect(() => {
    if (billing) void submitUnfinishedTransactions(billing);
  });
}
