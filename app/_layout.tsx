import '@/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { AppFrame } from '@/components/layout/AppFrame';
import { colors } from '@/config/tokens';
import { useAppStartup } from '@/hooks/useAppStartup';
import { useSessionStore } from '@/stores/session';

export { CrashScreen as ErrorBoundary } from '@/components/layout/CrashScreen';

const navigationTheme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.canvas } };

export default function RootLayout(): ReactElement | null {
  const { isReady, queryClient } = useAppStartup();
  const isSignedIn = useSessionStore((state) => state.session !== null);
  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={navigationTheme}>
        <AppFrame>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(member)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="(guest)/welcome" />
              <Stack.Screen name="(guest)/code" />
            </Stack.Protected>
          </Stack>
        </AppFrame>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
