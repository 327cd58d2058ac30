import type { Feature } from '../../platform/feature';

export const identityFeature: Feature = {};
