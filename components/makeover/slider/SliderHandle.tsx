import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '@/config/tokens';
import { createArrowKeyProps } from '@/utils/keyboard-props';

const HANDLE_SIZE = 44;
const STEP_PERCENT = 10;

export function SliderHandle({
  split,
  trackWidth,
}: {
  split: SharedValue<number>;
  trackWidth: number;
}): ReactElement {
  const { t } = useTranslation();
  // Only keys and screen readers update this value, so that dragging causes no React render.
  const [announcedPercent, setAnnouncedPercent] = useState(50);
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateX: split.get() * trackWidth }] }));

  function stepSplit(direction: number): void {
    const percent = Math.min(100, Math.max(0, Math.round(split.get() * 100) + direction * STEP_PERCENT));
    split.set(percent / 100);
    setAnnouncedPercent(percent);
  }

  return (
    <Animated.View style={[styles.column, positionStyle]}>
      <View className="absolute h-full w-0.5 bg-brass-light" />
      <View
        accessible
        role="slider"
        aria-label={t('makeover.result.slider')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={announcedPercent}
        aria-valuetext={t('makeover.result.sliderValue', { percent: announcedPercent })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          stepSplit(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        className="rounded-full web:cursor-ew-resize"
        {...createArrowKeyProps((directionX, directionY) => stepSplit(directionX - directionY))}
      >
        <Svg width={HANDLE_SIZE} height={HANDLE_SIZE} viewBox="0 0 44 44">
          <Circle cx={22} cy={22} r={21} fill={colors['brass-light']} />
          <Path
            d="M18 16l-6 6 6 6M26 16l6 6-6 6"
            fill="none"
            stroke={colors['brass-ink']}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
