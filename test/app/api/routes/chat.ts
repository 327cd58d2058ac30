import { randomUUID } from 'node:crypto';

export function createChat(fields = {}) {
  const createdAt = new Date().toISOString();
  return { id: randomUUID(), title: 'Tiling', createdAt, updatedAt: createdAt, ...fields };
}

export function createChatMessage(fields) {
  return {
    id: randomUUID(),
    products: [],
    safetyWarnings: [],
    asbestosNote: null,
    idempotencyKey: null,
    questionId: null,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export const GROUT_PRODUCT = {
  name: 'Grey grout',
  category: 'building_supplies',
  priceEur: 14.9,
  retailerId: randomUUID(),
  retailerName: 'OBI',
  url: 'https://www.obi.de/search/Fugenm%C3%B6rtel/',
};

export function registerRoutes(api) {
  const { records } = api;
  records.chats = [];
  records.chatMessages = [];
  const findChat = ({ params }) =>
    records.chats.find(({ id }) => id === params.id) ?? api.throwError('not_found');

  api.setRoute('POST /chats', () => {
    records.chats.unshift(createChat({ title: '' }));
    return records.chats[0];
  });
  api.setRoute('GET /chats', () => ({ items: records.chats, nextCursor: null }));
  api.setRoute('GET /chats/:id', findChat);
  api.setRoute('GET /chats/:id/messages', (request) => {
    const { id } = findChat(request);
    return { items: records.chatMessages.filter(({ sessionId }) => sessionId === id), nextCursor: null };
  });
  api.setRoute('POST /chats/:id/messages', ({ params: { id: sessionId }, body: { text }, headers }) => {
    const question = createChatMessage({
      sessionId,
      role: 'user',
      text,
      idempotencyKey: headers['Idempotency-Key'],
    });
    const answer = createChatMessage({
      sessionId,
      role: 'assistant',
      text: 'Use flexible grout.',
      products: [GROUT_PRODUCT],
      questionId: question.id,
    });
    records.chatMessages.unshift(answer, question);
    return answer;
  });
  api.setRoute('POST /chats/:id/messages/:messageId/report', () => undefined);
}
