import { expect, test } from '@jest/globals';
import { fetchSubscription } from '@/services/subscription';
import { restoreSession, signOut, startSession } from '@/stores/session';
import { TEST_SESSION } from './api/routes/auth';
import { api } from './api/server';

async function fetchDuring(changeSession) {
  await startSession(TEST_SESSION);
  api.setRoute('GET /subscription', () => changeSession().then(() => api.records.subscription));
  return fetchSubscription();
}

test('a response that arrives after sign-out is dropped', async () => {
  await expect(fetchDuring(signOut)).rejects.toMatchObject({ code: 'unauthorized' });
});

test('a response that arrives after the same session was restored is kept', async () => {
  expect(await fetchDuring(restoreSession)).toMatchObject({ plan: 'basic' });
});
