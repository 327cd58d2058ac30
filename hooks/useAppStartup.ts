import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { NotoSerif_400Regular } from '@expo-google-fonts/noto-serif/400Regular';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { QueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { watchConnectivity } from '@/services/connectivity';
import { queryClient } from '@/services/query-client';
import { restoreDraft } from '@/stores/makeover-draft';
import { restoreSession, useSessionStore } from '@/stores/session';

void SplashScreen.preventAutoHideAsync();

/** Loads the fonts and the stored state, and then hides the splash screen. */
export function useAppStartup(): { isReady: boolean; queryClient: QueryClient } {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    NotoSerif_400Regular,
    ...Ionicons.font,
  });
  const isSessionRestored = useSessionStore((state) => state.isRestored);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreDraft().then(restoreSession);
    return watchConnectivity();
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return { isReady, queryClient };
}
