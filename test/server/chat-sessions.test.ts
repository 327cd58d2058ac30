import { expect, test } from 'vitest';
import { chatMessageReports } from '../../server/db/schema/chat';
import { createThread } from '../support/chat-threads';
import { openChat } from './support/chat-client';
import { startTestStack } from './support/test-stack';

const stack = await startTestStack({ hasWorker: false });

test('an account without a plan cannot create a chat', async () => {
  const user = await stack.createUser({ plan: 'none' });
  expect(await user.post('/chats', {})).toMatchObject({ status: 402, body: { code: 'plan_required' } });
});

test.each([
  [{ plan: 'none' }, 'plan_required'],
  [{ status: 'past_due' }, 'payment_failed'],
])(
  'after a change to %o, a question is denied with %s and the thread stays readable',
  async (accountState, code) => {
    const { user, postQuestion, listRoles } = await openChat(stack);
    await postQuestion();
    await stack.createUser({ email: user.email, ...accountState });
    expect(await postQuestion()).toMatchObject({ status: 402, body: { code } });
    expect(await listRoles()).toEqual(['assistant', 'user']);
  },
);

test('used-up quotas do not lock the chat', async () => {
  const { postQuestion } = await openChat(stack, { makeoversUsed: 20, analysesUsed: 20 });
  expect((await postQuestion()).status).toBe(201);
});

test('the 121st question of an hour is rate limited', async () => {
  const { user, postQuestion } = await openChat(stack);
  const limit = { name: 'chat_questions_per_user', maxPerHour: 120 };
  await Promise.all(Array.from({ length: 119 }, () => stack.context.rateLimiter.consume(limit, user.id)));
  expect((await postQuestion()).status).toBe(201);
  expect((await postQuestion()).body.code).toBe('rate_limited');
});

test.each([
  ['1,000 characters', 'a'.repeat(1000), 201],
  ['a lone surrogate', 'Which paint \ud83d', 201],
  ['1,001 characters', 'a'.repeat(1001), 400],
  ['only whitespace', ' \n ', 400],
  ['U+0000', 'paint\0', 400],
])('a question of %s is validated', async (_kind, text, expectedStatus) => {
  expect((await (await openChat(stack)).postQuestion(text)).status).toBe(expectedStatus);
});

test('the first question is the title', async () => {
  const { user, path, postQuestion } = await openChat(stack);
  await postQuestion('  Which paint? ');
  await postQuestion('Which floor?');
  expect((await user.get(path)).body.title).toBe('Which paint?');
});

test('the list pages from the chat with the latest message', async () => {
  const { user, postQuestion } = await openChat(stack);
  await Promise.all(Array.from({ length: 31 }, () => user.post('/chats', {})));
  await postQuestion('Which paint?');
  const { body: firstPage } = await user.get('/chats');
  const { body: secondPage } = await user.get(`/chats?cursor=${firstPage.nextCursor}`);
  expect(firstPage.items[0].title).toBe('Which paint?');
  expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(32);
});

test('a thread pages from its newest message to its oldest', async () => {
  const user = await stack.createUser();
  const path = `/chats/${await createThread(stack, user, 40)}/messages`;
  const { body: firstPage } = await user.get(path);
  const { body: secondPage } = await user.get(`${path}?cursor=${firstPage.nextCursor}`);
  const questions = [...firstPage.items, ...secondPage.items].filter(({ role }) => role === 'user');
  expect(questions.map(({ text }) => text)).toEqual(
    Array.from({ length: 20 }, (_, index) => `Question ${20 - index}`),
  );
  expect(secondPage.nextCursor).toBeNull();
});

test.each(['attempt-key', undefined])(
  'a retry with idempotency key %s stores the question once',
  async (key) => {
    const { postQuestion, listRoles } = await openChat(stack);
    stack.setModel({ mode: 'fail' });
    await postQuestion('Which paint?', key);
    stack.setModel();
    await postQuestion('Which paint?', key);
    expect(await listRoles()).toEqual(['assistant', 'user']);
  },
);

test('a retry of an answered question returns its answer without the model', async () => {
  const { postQuestion } = await openChat(stack);
  const { body: answer } = await postQuestion('Which paint?', 'attempt-key');
  stack.setModel({ mode: 'fail' });
  expect((await postQuestion('Which paint?', 'attempt-key')).body).toEqual(answer);
});

test('simultaneous retries store one question and one answer', async () => {
  const { postQuestion, listRoles } = await openChat(stack);
  const responses = await Promise.all(
    Array.from({ length: 10 }, () => postQuestion('Which paint?', 'attempt-key')),
  );
  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  expect(await listRoles()).toEqual(['assistant', 'user']);
});

test('an answered question can be asked again', async () => {
  const { postQuestion, listRoles } = await openChat(stack);
  await postQuestion('Which paint?');
  await postQuestion('Which paint?');
  expect(await listRoles()).toEqual(['assistant', 'user', 'assistant', 'user']);
});

test('an idempotency key with another text is a conflict', async () => {
  const { postQuestion } = await openChat(stack);
  await postQuestion('Which paint?', 'attempt-key');
  expect((await postQuestion('Which floor?', 'attempt-key')).body.code).toBe('conflict');
});

test('a chat that is deleted while the model writes stays deleted', async () => {
  const { user, path, postQuestion, listRoles } = await openChat(stack);
  const resumeModel = stack.pauseModel();
  const response = postQuestion();
  await expect.poll(listRoles).toEqual(['user']);
  await user.delete(path);
  resumeModel();
  expect((await response).status).toBe(404);
  expect((await user.get('/chats')).body.items).toEqual([]);
});

test('a report is stored for the operator', async () => {
  const { user, path, postQuestion } = await openChat(stack);
  const { id } = (await postQuestion()).body;
  await user.post(`${path}/messages/${id}/report`, { reason: 'unsafe' });
  expect(await stack.db.select().from(chatMessageReports)).toMatchObject([
    { messageId: id, reason: 'unsafe' },
  ]);
});

test("another user's chat is not found", async () => {
  const { path, postQuestion } = await openChat(stack);
  const { id } = (await postQuestion()).body;
  const { user: otherUser, path: otherPath } = await openChat(stack);
  const responses = await Promise.all([
    otherUser.get(path),
    otherUser.get(`${path}/messages`),
    otherUser.post(`${path}/messages`, { text: 'Which paint?' }),
    otherUser.post(`${path}/messages/${id}/report`, { reason: 'other' }),
    otherUser.post(`${otherPath}/messages/${id}/report`, { reason: 'other' }),
    otherUser.delete(path),
  ]);
  expect(responses.map(({ status }) => status)).toEqual(Array(6).fill(404));
});
