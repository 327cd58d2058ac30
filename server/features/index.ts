import type { Feature } from '../platform/feature';
import { authFeature } from './auth';
import { healthFeature } from './health';
import { jobsFeature } from './jobs';
import { makeoversFeature } from './makeovers';
import { materialsFeature } from './materials';
import { mediaFeature } from './media';
import { safetyFeature } from './safety';
import { subscriptionFeature } from './subscription';

export const features: Feature[] = [
  healthFeature,
  authFeature,
  subscriptionFeature,
  mediaFeature,
  jobsFeature,
  safetyFeature,
  materialsFeature,
  makeoversFeature,
];
