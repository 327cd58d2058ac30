import './global.css';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { PlatformServicesContext } from '@/hooks/usePlatformServices';
import type { PlatformServices } from '@/services/platform/types';

export function Root({ services }: { services: PlatformServices }): ReactElement {
  return (
    <PlatformServicesContext value={services}>
      <ExpoRoot context={require.context('./app')} />
    </PlatformServicesContext>
  );
}
