import type { PlatformServices } from './types';

export const platformServices: PlatformServices = { billing: null };
