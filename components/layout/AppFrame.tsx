import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { paperTheme } from '@/config/paper-theme';
import { colors } from '@/config/tokens';
import { useColumnStyle } from '@/hooks/useColumnStyle';
import { useIsOnline } from '@/hooks/useIsOnline';
import { SnackbarHost } from './SnackbarHost';

/** While offline, the strip takes over the top inset and pushes the screen down. */
function OfflineStripLayout({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <View role="status" className="bg-note-wash" style={{ paddingTop: insets.top }}>
          <View className="min-h-7 flex-row items-center justify-center gap-1.5">
            <Icon name="cloud-offline-outline" size={16} tone="note" />
            <Text variant="fine" tone="note">
              {t('common.offline')}
            </Text>
          </View>
        </View>
      )}
      <SafeAreaInsetsContext value={isOnline ? insets : { ...insets, top: 0 }}>
        <View role="main" className="flex-1">
          {children}
        </View>
      </SafeAreaInsetsContext>
    </>
  );
}

/** Wraps every screen. It shrinks above the keyboard, so screens need no keyboard handling of their own. */
export function AppFrame({ children }: PropsWithChildren): ReactElement {
  const columnStyle = useColumnStyle();
  return (
    <GestureHandlerRootView style={styles.surround}>
      <KeyboardProvider>
        <PaperProvider theme={paperTheme}>
          <StatusBar style="light" />
          <KeyboardAvoidingView behavior="padding" style={[styles.column, columnStyle]}>
            <OfflineStripLayout>
              {children}
              <SnackbarHost />
            </OfflineStripLayout>
          </KeyboardAvoidingView>
        </PaperProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  surround: { flex: 1, backgroundColor: colors.surround },
  column: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.canvas,
    boxShadow: `0 0 0 1px ${colors.groove}`,
  },
});
