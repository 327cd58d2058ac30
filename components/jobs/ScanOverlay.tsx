import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '@/config/tokens';
import { useElementSize } from '@/hooks/useElementSize';

const BAND_WIDTH_PX = 160;
const SWEEP_DURATION_MS = 2800;

/** Dims its parent photo and sweeps a brass band across it. With reduced motion the band stays off screen. */
export function ScanOverlay(): ReactElement {
  const [{ width }, handleLayout] = useElementSize();
  const sweep = useSharedValue(0);
  useEffect(() => {
    sweep.set(
      withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS, easing: Easing.inOut(Easing.sin) }), -1),
    );
  }, [sweep]);
  const bandStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: sweep.get() * (width + BAND_WIDTH_PX) }],
  }));
  return (
    <View onLayout={handleLayout} className="absolute inset-0 bg-scrim">
      <Animated.View style={[styles.band, bandStyle]}>
        <LinearGradient
          colors={[colors['brass-clear'], colors['brass-glow'], colors['brass-clear']]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ band: { left: -BAND_WIDTH_PX, width: BAND_WIDTH_PX, height: '100%' } });
