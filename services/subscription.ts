import { subscriptionSchema, type StoreReceipt, type Subscription } from '@renolark/contract';
import { fetchJson } from './http';

export function fetchSubscription(): Promise<Subscription> {
  return fetchJson(subscriptionSchema, { url: '/subscription' });
}

export function submitReceipt(receipt: StoreReceipt): Promise<Subscription> {
  return fetchJson(subscriptionSchema, { method: 'POST', url: '/subscription/receipt', data: receipt });
}
