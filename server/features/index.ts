import type { Feature } from '../platform/feature';
import { accountFeature } from './account';
import { analysesFeature } from './analyses';
import { authFeature } from './auth';
import { catalogueFeature } from './catalogue';
import { chatFeature } from './chat';
import { healthFeature } from './health';
import { identityFeature } from './identity';
import { jobsFeature } from './jobs';
import { makeoversFeature } from './makeovers';
import { materialsFeature } from './materials';
import { mediaFeature } from './media';
import { plannerFeature } from './planner';
import { safetyFeature } from './safety';
import { subscriptionFeature } from './subscription';

export const features: Feature[] = [
  healthFeature,
  authFeature,
  identityFeature,
  subscriptionFeature,
  mediaFeature,
  jobsFeature,
  safetyFeature,
  materialsFeature,
  makeoversFeature,
  analysesFeature,
  chatFeature,
  catalogueFeature,
  plannerFeature,
  accountFeature,
];
