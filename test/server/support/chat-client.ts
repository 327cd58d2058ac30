/** Creates an account and an empty chat, and returns shortcuts for that chat's routes. */
export async function openChat(stack, accountState = {}) {
  const user = await stack.createUser(accountState);
  const path = `/chats/${(await user.post('/chats', {})).body.id}`;
  return {
    user,
    path,
    postQuestion: (text = 'Which paint?', idempotencyKey = undefined) =>
      user.post(`${path}/messages`, { text }, idempotencyKey && { 'idempotency-key': idempotencyKey }),
    listRoles: async () => (await user.get(`${path}/messages`)).body.items.map(({ role }) => role),
  };
}
