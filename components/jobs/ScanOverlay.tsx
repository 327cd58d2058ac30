import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { colors } from '@/config/tokens';

/** Dims its parent photo and sweeps a brass band across it. */
export function ScanOverlay(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <View className="absolute inset-0 bg-scrim">
      {!isMotionReduced && (
        <Animated.View style={styles.track}>
          <LinearGradient
            colors={[colors['brass-clear'], colors['brass-glow'], colors['brass-clear']]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={{ width: '45%', height: '100%' }}
          />
        </Animated.View>
      )}
    </View>
  );
}

// A keyframe animation runs without JavaScript on each frame.
const styles = css.create({
  track: {
    flex: 1,
    animationName: {
      from: { transform: [{ translateX: '-45%' }] },
      to: { transform: [{ translateX: '100%' }] },
    },
    animationDuration: '2.8s',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});
