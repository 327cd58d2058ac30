import { createSampleAnalysis } from '../../dev/server/samples/analysis';
import { createSampleChat } from '../../dev/server/samples/chat';
import { createSampleClient } from '../../dev/server/samples/client';
import { createSampleMakeovers } from '../../dev/server/samples/makeovers';
import { createSampleProject } from '../../dev/server/samples/project';

/** Creates a Pro account with a record of every kind, and returns its API client. */
export async function createFilledAccount(stack) {
  const user = await stack.createUser({ plan: 'pro' });
  const client = createSampleClient(stack.api, user.session.token);
  const makeovers = await createSampleMakeovers(client);
  await createSampleProject(client, makeovers);
  await createSampleAnalysis(client);
  await createSampleChat(client);

  const [project] = (await user.get('/projects')).body.items;
  const [shoppingItem] = (await user.get(`/projects/${project.id}`)).body.shoppingItems;
  await user.delete(`/shopping-items/${shoppingItem.id}`);

  const [chat] = (await user.get('/chats')).body.items;
  const answer = (await user.get(`/chats/${chat.id}/messages`)).body.items.find(
    ({ role }) => role === 'assistant',
  );
  await user.post(`/chats/${chat.id}/messages/${answer.id}/report`, { reason: 'other' });
  await user.post(`/makeovers/${makeovers[0].id}/report`, { reason: 'other' });

  const { nonce } = (await user.post('/auth/nonce')).body;
  await user.post('/auth/apple', {
    identityToken: JSON.stringify({ subject: user.id, email: user.email, nonce }),
  });
  return user;
}
