import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { platformServices } from '@/services/platform';
import { Root } from './Root';

registerRootComponent(() => <Root services={platformServices} />);
