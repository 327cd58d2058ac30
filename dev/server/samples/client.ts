import { readFile } from 'node:fs/promises';
import type { Api } from '../../../server/platform/feature';

/** Calls the API in process as one user, to create sample records the way the app does. */
export interface SampleClient {
  sendRequest<Body>(method: 'GET' | 'POST' | 'PATCH', url: string, payload?: object): Promise<Body>;
  uploadImage(filePath: string): Promise<string>;
}

export function createSampleClient(api: Api, token: string): SampleClient {
  const headers = { authorization: `Bearer ${token}`, prefer: 'wait=2' };
  const sendRequest: SampleClient['sendRequest'] = async (method, url, payload) => {
    const response = await api.inject({ method, url, payload, headers });
    if (response.statusCode >= 400) throw new Error(`${method} ${url} returned ${response.body}`);
    return response.body ? response.json() : (undefined as never);
  };
  return {
    sendRequest,
    async uploadImage(filePath) {
      const form = new FormData();
      form.set('file', new Blob([await readFile(filePath)]), 'photo.jpg');
      return (await sendRequest<{ url: string }>('POST', '/media', form)).url;
    },
  };
}
