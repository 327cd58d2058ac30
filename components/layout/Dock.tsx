import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/config/tokens';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useElementSize } from '@/hooks/useElementSize';
import { useDockStore } from '@/stores/dock';

/** Pins a screen's main action above the bottom inset or the keyboard. */
export function Dock({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  const [{ height }, handleLayout] = useElementSize();
  useEffect(() => {
    if (!isFocused) return;
    useDockStore.setState({ height });
    return () => useDockStore.setState({ height: 0 });
  }, [isFocused, height]);

  return (
    <View
      onLayout={handleLayout}
      className="gap-2 bg-canvas px-5 pt-2"
      style={{ paddingBottom: Math.max(useBottomInset(), 16) }}
    >
      <LinearGradient colors={[colors['canvas-clear'], colors.canvas]} style={styles.fade} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: -24, left: 0, right: 0, height: 24, pointerEvents: 'none' },
});
