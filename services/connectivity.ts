import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { API_URL } from '@/config/environment';

/** Feeds network and foreground changes to TanStack Query. Returns a function that unsubscribes. */
export function watchConnectivity(): () => void {
  // NetInfo's default reachability probe contacts a third-party host.
  NetInfo.configure({ reachabilityUrl: `${API_URL}/health/live`, reachabilityTest: async ({ ok }) => ok });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false);
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // iOS sends no network events to an app in the background.
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
