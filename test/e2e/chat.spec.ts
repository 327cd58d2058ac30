import { createThread } from '../support/chat-threads';
import { auditScreen } from './support/audit';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/makeover-steps';

const getQuestionField = (page) => page.getByRole('textbox', { name: 'Your question' });

async function sendQuestion(page, text) {
  await getQuestionField(page).fill(text);
  await pressButton(page, 'Send');
}

test('check 12: an answer has a product card with a price and a link', async ({ page, signIn, context }) => {
  await signIn();
  await page.goto('/chats');
  await expect(page.getByText('How can I refresh a rented kitchen?')).toBeVisible();
  await auditScreen(page, 'chats-empty');
  await pressButton(page, 'New chat');
  await sendQuestion(page, 'which tile adhesive for underfloor heating?');

  const card = page.getByRole('listitem').filter({ hasText: 'Flexible tile adhesive' });
  await expect(card).toContainText('about €27.90');
  await auditScreen(page, 'chat-answer');
  const [shopPage] = await Promise.all([context.waitForEvent('page'), card.getByRole('link').click()]);
  await expect(shopPage).toHaveURL('https://www.obi.de/search/Flexkleber%20S1/');
});

test('a failed question keeps its warning, and a retry posts it once', async ({ page, signIn, stack }) => {
  const user = await signIn();
  const chatId = await createThread(stack, user, 2);
  stack.setModel({ mode: 'fail' });
  await page.goto(`/chat/${chatId}`);
  await sendQuestion(page, 'Can I add a socket myself?');
  await expect(page.getByRole('alert')).toHaveText([/registered electrician/, /couldn't answer/]);
  await auditScreen(page, 'chat-failed');

  stack.setModel();
  await pressButton(page, 'Try again');

  await expect(page.getByText('Book all of them for one visit.')).toBeVisible();
  await expect(page.getByText('Can I add a socket myself?')).toHaveCount(1);
  expect((await user.get(`/chats/${chatId}/messages`)).body.items).toHaveLength(4);
});

test('a smell of gas shows the emergency steps while the model hangs', async ({ page, signIn, stack }) => {
  await signIn();
  stack.setModel({ mode: 'timeout' });
  await page.goto('/chat/new');
  await sendQuestion(page, 'I smell gas in the kitchen');
  await expect(page.getByRole('alert')).toContainText('112');
});

test('a draft and an undelivered question survive a restart', async ({ page, signIn, stack }) => {
  const chatId = await createThread(stack, await signIn(), 2);
  await page.route('**/messages', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await page.goto(`/chat/${chatId}`);
  await sendQuestion(page, 'Which wallpaper?');
  await expect(page.getByText("We couldn't reach Renolark")).toBeVisible();
  await getQuestionField(page).fill('And which paste');

  await page.reload();

  await expect(getQuestionField(page)).toHaveValue('And which paste');
  await expect(page.getByText('Which wallpaper?')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});

test('a long thread opens at its latest answer and scrolls back to its first', async ({
  page,
  signIn,
  stack,
}) => {
  await page.goto(`/chat/${await createThread(stack, await signIn(), 40)}`);
  await expect(page.getByText('Answer 20')).toBeInViewport();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -5000);
    await expect(page.getByText('Question 1', { exact: true })).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
});

test('a deleted chat leaves the list', async ({ page, signIn, stack }) => {
  const user = await signIn();
  await createThread(stack, user, 2);
  await createThread(stack, user, 4);
  await page.goto('/chats');
  await pressButton(page, 'More actions for Thread of 2');
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await pressButton(page, 'Delete chat');

  await expect(page.getByText('Chat deleted')).toBeVisible();
  await expect(page.getByRole('link', { name: /Thread of/ })).toHaveText([/Thread of 4/]);
  await auditScreen(page, 'chats');
});
