import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, durationsMs } from '@/config/tokens';

const DOT_DELAYS_MS = [0, 200, 400];
const MIN_OPACITY = 0.35;

function Dot({ delayMs }: { delayMs: number }): ReactElement {
  const opacity = useSharedValue(MIN_OPACITY);
  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(1, { duration: durationsMs.reveal }), -1, true)));
  }, [opacity, delayMs]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

export function TypingIndicator(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('chat.waiting')}
      className="h-10 flex-row items-center gap-1.5 self-start rounded-full bg-panel px-4"
    >
      {DOT_DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.brass },
});
