import { usePathname } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { floatingShadow, fonts, layout, radii } from '@/config/tokens';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useDockStore } from '@/stores/dock';
import { hideSnackbar, useSnackbarStore } from '@/stores/snackbar';

const DISPLAY_DURATION_MS = 4000;
const DOCK_GAP_PX = 8;

export function SnackbarHost(): ReactElement {
  const { sequence, isVisible, message, action } = useSnackbarStore();
  const dockHeight = useDockStore((dock) => dock.height);
  const bottom = Math.max(useBottomInset() + layout.tabBarClearance, dockHeight + DOCK_GAP_PX);
  const pathname = usePathname();

  // An action belongs to the screen that offered it.
  useEffect(() => {
    if (useSnackbarStore.getState().action) hideSnackbar();
  }, [pathname]);

  return (
    <Snackbar
      key={sequence}
      visible={isVisible}
      duration={DISPLAY_DURATION_MS}
      onDismiss={hideSnackbar}
      action={action && { ...action, labelStyle: styles.actionLabel, contentStyle: styles.action }}
      wrapperStyle={{ bottom, paddingBottom: 0 }}
      style={styles.snackbar}
      elevation={0}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    marginHorizontal: layout.gutter,
    marginVertical: 0,
    borderRadius: radii.field,
    boxShadow: floatingShadow,
  },
  action: { minHeight: 44 },
  actionLabel: { fontFamily: fonts.strong },
});
