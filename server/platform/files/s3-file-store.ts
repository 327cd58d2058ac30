import { AwsClient } from 'aws4fetch';
import type { FileStore } from './file-store';

export interface S3Options {
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const REQUEST_TIMEOUT_MS = 15_000;

export function createS3FileStore({ bucketUrl, ...credentials }: S3Options): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  async function sendRequest(method: string, key: string, body?: Buffer): Promise<Buffer | null> {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await client.fetch(`${bucketUrl}/${key}`, { method, body, signal });
    const contents = Buffer.from(await response.arrayBuffer());
    if (response.status === 404 && method !== 'PUT') return null;
    if (!response.ok) throw new Error(`S3 ${method} ${key} returned HTTP ${response.status}`);
    return contents;
  }

  return {
    async put(key, contents) {
      await sendRequest('PUT', key, contents);
    },
    get: (key) => sendRequest('GET', key),
    async delete(key) {
      await sendRequest('DELETE', key);
    },
  };
}
