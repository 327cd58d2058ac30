import type { SampleClient } from './client';

export async function createSampleAnalysis(_client: SampleClient): Promise<void> {}
