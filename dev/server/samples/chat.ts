import type { Chat } from '@renolark/contract';
import type { SampleClient } from './client';

const SAMPLE_THREADS = [
  ['How can I refresh a rented kitchen?', 'Can I add a socket by the worktop myself?'],
  ['Which tile adhesive for underfloor heating?'],
];

export async function createSampleChat({ sendRequest }: SampleClient): Promise<void> {
  for (const questions of SAMPLE_THREADS) {
    const { id } = await sendRequest<Chat>('POST', '/chats', {});
    for (const text of questions) await sendRequest('POST', `/chats/${id}/messages`, { text });
  }
}
