import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/config/tokens';
import { useBottomInset } from '@/hooks/useBottomInset';

/** Pins a screen's main action above the bottom inset or the keyboard. */
export function Dock({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="gap-2 bg-canvas px-5 pt-2" style={{ paddingBottom: Math.max(useBottomInset(), 16) }}>
      <LinearGradient colors={[colors['canvas-clear'], colors.canvas]} style={styles.fade} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: -24, left: 0, right: 0, height: 24, pointerEvents: 'none' },
});
