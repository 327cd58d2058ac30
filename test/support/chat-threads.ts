import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { chatMessages, chatSessions } from '../../server/db/schema/chat';

const PRODUCT = { name: 'Matt wall paint, 10 l', searchTerm: 'Wandfarbe', category: 'paint', priceEur: 44.9 };
const ADVICE = 'Cover the floor, tape the edges and roll on two thin coats. '.repeat(8).trim();

/** Creates a chat whose messages start "Question 1", "Answer 1", "Question 2" and so on. Returns its id. */
export async function createThread(stack, user, messageCount) {
  const { id: sessionId } = (await user.post('/chats', {})).body;
  const startTimeMs = Date.now() - (messageCount + 60) * 1000;
  const rows = Array.from({ length: messageCount / 2 }, (_, index) => {
    const id = randomUUID();
    return [
      { id, role: 'user', text: `Question ${index + 1}`, idempotencyKey: id },
      {
        role: 'assistant',
        text: `Answer ${index + 1}\n\n${ADVICE}`,
        questionId: id,
        products: [PRODUCT, PRODUCT],
      },
    ];
  })
    .flat()
    .map((row, index) => ({ ...row, sessionId, createdAt: new Date(startTimeMs + index * 1000) }));
  await stack.db.insert(chatMessages).values(rows);
  await stack.db
    .update(chatSessions)
    .set({ title: `Thread of ${messageCount}` })
    .where(eq(chatSessions.id, sessionId));
  return sessionId;
}
