import type { Feature } from '../../platform/feature';

export const analysesFeature: Feature = {};
