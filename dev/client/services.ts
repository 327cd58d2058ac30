import type { PlatformServices } from '@/services/platform/types';
import { devBilling } from './billing';

export const devServices: PlatformServices = { billing: devBilling };
