import { expect, test } from '@jest/globals';
import { screen, within } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { createChat, createChatMessage, GROUT_PRODUCT } from './api/routes/chat';
import { api } from './api/server';
import { flushUpdates, pressControl, renderApp, setOnline, typeText } from './support/render-app';

const QUESTION_ROUTE = 'POST /chats/:id/messages';
const QUESTION = 'Which grout?';

const holdAnswers = () => api.setRoute(QUESTION_ROUTE, () => new Promise(() => undefined));
const getSentKeys = () => api.getRequests(QUESTION_ROUTE).map(({ headers }) => headers['Idempotency-Key']);

async function openThread(messageFields = []) {
  const chat = createChat();
  api.records.chats = [chat];
  api.records.chatMessages = messageFields.map((fields) =>
    createChatMessage({ sessionId: chat.id, ...fields }),
  );
  await renderApp(`/chat/${chat.id}`);
}

async function sendQuestion(text = QUESTION) {
  await typeText('Your question', text);
  await pressControl('Send');
}

test('a starter question opens a thread with its answer', async () => {
  await renderApp('/chats');
  await pressControl(/How much paint/);
  expect(await screen.findByText('Use flexible grout.')).toBeOnTheScreen();
  expect(screen).toHavePathname(`/chat/${api.records.chats[0].id}`);
});

test("a product card's link opens the shop", async () => {
  await openThread();
  await sendQuestion();
  await pressControl('Find Grey grout at OBI', 'link');
  expect(openBrowserAsync).toHaveBeenCalledWith(GROUT_PRODUCT.url, expect.anything());
});

test('the field is inside the view that avoids the keyboard', async () => {
  await openThread();
  await screen.findByLabelText('Your question');
  const avoidingView = screen.UNSAFE_getByProps({ behavior: 'padding' });
  expect(within(avoidingView).getByLabelText('Your question')).toBeOnTheScreen();
});

test('a draft over 1,000 characters is kept but cannot be sent', async () => {
  await openThread();
  await typeText('Your question', 'a'.repeat(1001));
  expect(screen.getByText('1,001 / 1,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('offline, the draft is kept and cannot be sent', async () => {
  await openThread();
  await typeText('Your question', QUESTION);
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByDisplayValue(QUESTION)).toBeOnTheScreen();
});

test('the draft is kept when the chat cannot be created', async () => {
  api.failRoute('POST /chats', 'internal_error');
  await renderApp('/chat/new');
  await sendQuestion();
  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(QUESTION)).toBeOnTheScreen();
});

test('a slow answer offers a retry with the same idempotency key', async () => {
  holdAnswers();
  await openThread();
  await sendQuestion();
  await flushUpdates(10_000);
  await pressControl('Try again');
  const [firstKey] = getSentKeys();
  expect(getSentKeys()).toEqual([firstKey, firstKey]);
  expect(screen.getAllByText(QUESTION)).toHaveLength(1);
});

test('a question that another device left unanswered can be retried', async () => {
  holdAnswers();
  await openThread([{ role: 'user', text: QUESTION, idempotencyKey: 'stored-key' }]);
  await pressControl('Try again');
  expect(getSentKeys()).toEqual(['stored-key']);
});

test("a question's warning shows while its answer is pending", async () => {
  holdAnswers();
  api.setRoute('POST /safety/check', () => ({
    safetyWarnings: [{ topic: 'gas', text: 'Get out.', emergency: true }],
  }));
  await openThread();
  await sendQuestion('I smell gas');
  expect(await screen.findByText('Smell gas? Act now')).toBeOnTheScreen();
});

test('a denial by the server opens Plans and keeps the question', async () => {
  api.failRoute(QUESTION_ROUTE, 'plan_required');
  await openThread();
  await sendQuestion();
  expect(screen).toHavePathname('/plans');
  await pressControl('Close');
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('without a plan, the list offers plans above earlier chats', async () => {
  api.records.subscription.plan = 'none';
  api.records.chats = [createChat()];
  await renderApp('/chats');
  expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
  expect(await screen.findByText('Tiling')).toBeOnTheScreen();
});

test('an answer can be reported', async () => {
  await openThread();
  await sendQuestion();
  await pressControl('Report this answer');
  await pressControl(/It's unsafe/);
  expect(api.getRequests('POST /chats/:id/messages/:messageId/report')).toMatchObject([
    { params: { messageId: api.records.chatMessages[0].id }, body: { reason: 'unsafe' } },
  ]);
});

test('a deleted chat says so', async () => {
  await renderApp(`/chat/${createChat().id}`);
  expect(await screen.findByText('This chat no longer exists')).toBeOnTheScreen();
});
