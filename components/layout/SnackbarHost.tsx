import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { floatingShadow, fonts, layout, radii } from '@/config/tokens';
import { useBottomInset } from '@/hooks/useBottomInset';
import { hideSnackbar, useSnackbarStore } from '@/stores/snackbar';

const DISPLAY_DURATION_MS = 4000;

export function SnackbarHost(): ReactElement {
  const { sequence, isVisible, message, action } = useSnackbarStore();
  const bottom = useBottomInset() + layout.tabBarClearance;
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
