import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '../Root';
import { DevOverlay } from './client/DevOverlay';
import { devServices } from './client/services';

registerRootComponent(() => (
  <>
    <Root services={devServices} />
    <DevOverlay />
  </>
));
