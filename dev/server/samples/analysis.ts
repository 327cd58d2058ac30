import { getPicturePath } from '../model/sample-rooms';
import type { SampleClient } from './client';

export async function createSampleAnalysis({ sendRequest, uploadImage }: SampleClient): Promise<void> {
  await sendRequest('POST', '/analyses', { imageUrl: await uploadImage(getPicturePath('kitchen', 'after')) });
}
