import { accountSchema, type Account } from '@renolark/contract';
import { fetchJson, sendRequest } from './http';

export function fetchAccount(): Promise<Account> {
  return fetchJson(accountSchema, { url: '/account' });
}

export async function deleteAccount(): Promise<void> {
  await sendRequest({ method: 'DELETE', url: '/account' });
}
