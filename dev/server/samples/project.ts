import type { Makeover } from '@renolark/contract';
import type { SampleClient } from './client';

export async function createSampleProject(_client: SampleClient, _makeovers: Makeover[]): Promise<void> {}
