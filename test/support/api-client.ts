import { isJobOpen } from '@renolark/contract';
import { createJpeg } from './images';

/** Calls the API over HTTP. Every request method resolves to `{ status, headers, body }`. */
export function createApiClient(baseUrl, token?) {
  async function request(method, path, payload?, extraHeaders = {}) {
    const isJson = payload !== undefined && !(payload instanceof FormData);
    const response = await fetch(new URL(path, baseUrl), {
      method,
      body: isJson ? JSON.stringify(payload) : payload,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...extraHeaders,
      },
    });
    const hasJsonBody = response.headers.get('content-type')?.includes('json');
    const body = hasJsonBody ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body };
  }

  function upload(contents, fileName = 'photo.jpg') {
    const form = new FormData();
    form.set('file', new Blob([contents]), fileName);
    return request('POST', '/media', form);
  }

  const uploadPhoto = async (contents?) => (await upload(contents ?? (await createJpeg()))).body.url;

  async function startMakeover(fields = {}, headers = {}) {
    const sourceImageUrl = fields.sourceImageUrl ?? (await uploadPhoto());
    const payload = {
      roomType: 'bathroom',
      wishText: 'Paint the walls sage green',
      ...fields,
      sourceImageUrl,
    };
    return request('POST', '/makeovers', payload, headers);
  }

  async function waitForMakeover(id) {
    for (;;) {
      const { body } = await request('GET', `/makeovers/${id}`, undefined, { prefer: 'wait=2' });
      if (!isJobOpen(body.status)) return body;
    }
  }

  return {
    request,
    get: (path, headers?) => request('GET', path, undefined, headers),
    post: (path, payload?, headers?) => request('POST', path, payload, headers),
    patch: (path, payload) => request('PATCH', path, payload),
    delete: (path) => request('DELETE', path),
    upload,
    uploadPhoto,
    startMakeover,
    waitForMakeover,
    generateMakeover: async (fields?) => waitForMakeover((await startMakeover(fields)).body.id),
  };
}
