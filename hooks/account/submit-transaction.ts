import type { Subscription } from '@renolark/contract';
import type { StoreTransaction } from '@/services/platform/types';
import { queryClient, saveQueryData } from '@/services/query-client';
import { submitReceipt } from '@/services/subscription';
import { getErrorCode } from '@/utils/errors';
import { SUBSCRIPTION_QUERY_KEY } from '../quota/useSubscription';

/** Finishes the transaction only once the server knows its owner, so that a failed one is sent again later. */
export async function submitTransaction({ receipt, finish }: StoreTransaction): Promise<Subscription> {
  const subscription = await submitReceipt(receipt).catch(async (error: unknown) => {
    if (getErrorCode(error) === 'receipt_in_use') await finish();
    throw error;
  });
  // Closing the store's sheet starts a refetch, whose older answer must not overwrite this one.
  await queryClient.cancelQueries({ queryKey: SUBSCRIPTION_QUERY_KEY });
  saveQueryData(SUBSCRIPTION_QUERY_KEY, subscription);
  await finish();
  return subscription;
}
