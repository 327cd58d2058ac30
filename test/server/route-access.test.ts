import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import { startTestStack } from './support/test-stack';

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /health/live',
  'GET /openapi.json',
  'GET /pictures/{contentHash}',
  'GET /auth/providers',
  'POST /auth/nonce',
  'POST /auth/apple',
  'POST /auth/google',
  'POST /auth/otp/request',
  'POST /auth/otp/verify',
  'POST /subscription/app-store-notifications',
];

const stack = await startTestStack();
const [owner, stranger] = [await stack.createUser({ plan: 'pro' }), await stack.createUser({ plan: 'pro' })];

const routes = Object.entries(stack.api.swagger().paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { security }]) => ({
    method: method.toUpperCase(),
    path,
    isPublic: security.length === 0,
  })),
);
const privateRoutes = routes.filter((route) => !route.isPublic);

/** A body that is valid for every route, since each ignores the fields of the others. */
function createBody(fields = {}) {
  return {
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    name: 'Private name',
    title: 'Private title',
    text: 'Private question about paint',
    wishText: 'Private wish for green walls',
    roomType: 'bathroom',
    quantity: 1,
    reason: 'other',
    ...fields,
  };
}

const createRecord = async (path, fields?) => (await owner.post(path, createBody(fields))).body.id;
const imageUrl = await owner.uploadPhoto();
const projectId = await createRecord('/projects');
const phaseId = await createRecord('/phases', { projectId });
const references = { projectId, phaseId, imageUrl, sourceImageUrl: imageUrl };
const idsByResource = { media: imageUrl.split('/').at(-1), projects: projectId, phases: phaseId };
for (const resource of ['tasks', 'shopping-items', 'makeovers', 'analyses', 'chats']) {
  idsByResource[resource] = await createRecord(`/${resource}`, references);
}
const messageId = await createRecord(`/chats/${idsByResource.chats}/messages`);
await owner.waitForMakeover(idsByResource.makeovers);

const getResource = ({ path }) => path.split('/')[1];
const isSharedContent = (route) => ['ideas', 'guides'].includes(getResource(route));
const recordRoutes = privateRoutes.filter((route) => route.path.includes('{id}') && !isSharedContent(route));
const readRoutes = privateRoutes.filter(({ method }) => method === 'GET');

function callRoute(client, route, fields?) {
  const path = route.path
    .replace('{id}', idsByResource[getResource(route)] ?? projectId)
    .replace('{messageId}', messageId);
  return client.request(
    route.method,
    path,
    ['POST', 'PATCH'].includes(route.method) ? createBody(fields) : undefined,
  );
}

const readOwnerData = () =>
  Promise.all(readRoutes.map(async (route) => (await callRoute(owner, route)).body));

test('only the listed routes are public', () => {
  const publicRoutes = routes
    .filter((route) => route.isPublic)
    .map(({ method, path }) => `${method} ${path}`);
  expect(publicRoutes.sort()).toEqual(PUBLIC_ROUTES.sort());
});

test.each(privateRoutes)('$method $path needs a valid token', async (route) => {
  const expectedStatus = route.path === '/media/{id}' ? 404 : 401;
  for (const client of [stack.anonymous, createApiClient(stack.url, 'unknown-token')]) {
    expect((await callRoute(client, route)).status).toBe(expectedStatus);
  }
});

test.each(recordRoutes)("$method $path does not find another user's record", async (route) => {
  expect(idsByResource[getResource(route)]).toBeDefined();
  expect((await callRoute(stranger, route)).status).toBe(404);
});

test.each(readRoutes.filter(({ path }) => !path.includes('{')))(
  "GET $path lists nothing of another user's",
  async (route) => {
    const ownerValues = [owner.id, owner.email, ...Object.values(idsByResource)];
    const text = JSON.stringify((await callRoute(stranger, route)).body);
    expect(ownerValues.filter((value) => text.includes(value))).toEqual([]);
  },
);

test("no write that names another user's ids changes that user's data", async () => {
  const expectedData = await readOwnerData();
  const changes = { name: 'Changed', title: 'Changed', roomSize: { lengthM: 9, widthM: 9, heightM: 3 } };
  for (const route of privateRoutes.filter(
    (route) => route.method !== 'GET' && idsByResource[getResource(route)],
  )) {
    await callRoute(stranger, route, changes);
    await callRoute(stranger, route, { ...changes, ...references });
    await callRoute(stranger, route, { ...changes, ...references, id: idsByResource[getResource(route)] });
  }
  expect(await readOwnerData()).toEqual(expectedData);
});
