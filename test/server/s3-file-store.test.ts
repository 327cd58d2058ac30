import { fastify } from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { createS3FileStore } from '../../server/platform/files/s3-file-store';

const objectsByKey = new Map();
const server = fastify();
server.addContentTypeParser('*', { parseAs: 'buffer' }, async (_request, body) => body);
server.addHook('onRequest', async ({ headers }, reply) => {
  if (!headers.authorization?.startsWith('AWS4-HMAC-SHA256 Credential=valid/'))
    return reply.status(403).send();
});
server.put('/bucket/:key', ({ params, body }) => objectsByKey.set(params.key, body) && '');
server.get('/bucket/:key', ({ params }, reply) => objectsByKey.get(params.key) ?? reply.status(404).send());
server.delete('/bucket/:key', ({ params }) => objectsByKey.delete(params.key));
const bucketUrl = `${await server.listen({ host: '127.0.0.1', port: 0 })}/bucket`;
afterAll(() => server.close());

const createStore = (accessKeyId) =>
  createS3FileStore({ bucketUrl, region: 'eu', accessKeyId, secretAccessKey: 'secret' });
const store = createStore('valid');

test('stored bytes are read back unchanged', async () => {
  await store.put('photo', Buffer.from([0, 255, 128]));
  expect(await store.get('photo')).toEqual(Buffer.from([0, 255, 128]));
});

test('a deleted key reads as null', async () => {
  await store.put('old', Buffer.from('x'));
  await store.delete('old');
  expect(await store.get('old')).toBeNull();
});

test('a refused request throws instead of reading as missing', async () => {
  await expect(createStore('invalid').get('photo')).rejects.toThrow('HTTP 403');
});
