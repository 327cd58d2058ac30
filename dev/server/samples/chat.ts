import type { SampleClient } from './client';

export async function createSampleChat(_client: SampleClient): Promise<void> {}
