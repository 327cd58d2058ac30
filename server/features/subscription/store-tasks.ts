import { PAID_PLANS, STORE_PROVIDERS, type StoreProvider } from '@renolark/contract';
import type { TaskList } from 'graphile-worker';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import type { Transaction } from '../../platform/database';
import type { StoreClient } from '../../platform/providers/store-client';
import { enqueueTask } from '../../platform/task-queue';

type StoreTaskName = 'acknowledge_purchase' | 'cancel_subscription';

const payloadSchema = z.object({
  provider: z.enum(STORE_PROVIDERS),
  providerRef: z.string(),
  plan: z.enum(PAID_PLANS),
});

/** The queue retries a failed call to the store for about four days. */
export function enqueueStoreTask(
  tx: Transaction,
  taskName: StoreTaskName,
  { provider, providerRef, plan }: z.infer<typeof payloadSchema>,
): Promise<void> {
  return enqueueTask(tx, taskName, { provider, providerRef, plan });
}

export function createStoreTasks({ providers }: ServerContext): Pick<TaskList, StoreTaskName> {
  function getStoreClient(provider: StoreProvider): StoreClient {
    const client = providers.storeClients[provider];
    if (!client) throw new Error(`provider ${provider} is not configured for the worker`);
    return client;
  }
  return {
    async acknowledge_purchase(payload) {
      const { provider, providerRef, plan } = payloadSchema.parse(payload);
      await getStoreClient(provider).acknowledgePurchase?.(providerRef, plan);
    },
    async cancel_subscription(payload) {
      const { provider, providerRef } = payloadSchema.parse(payload);
      await getStoreClient(provider).cancelSubscription?.(providerRef);
    },
  };
}
