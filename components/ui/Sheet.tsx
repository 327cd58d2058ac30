import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeInDown, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, durationsMs, radii } from '@/config/tokens';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useColumnStyle } from '@/hooks/useColumnStyle';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

const DISMISS_DISTANCE_PX = 80;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Stays pinned below the scrolling content. */
  footer?: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const columnStyle = useColumnStyle();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE_PX) scheduleOnRN(onClose);
      // onClose may keep the sheet open, to ask about unsaved input.
      dragOffset.set(withTiming(0, { duration: durationsMs.shift }));
    });

  return (
    <ModalLayer label={title} onClose={onClose}>
      <View className="flex-1 justify-end bg-scrim">
        <Animated.View entering={FadeInDown.duration(durationsMs.shift)} style={[styles.frame, columnStyle]}>
          <Animated.View style={[styles.sheet, { paddingBottom: bottomInset }, dragStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View className="mt-2 h-1 w-10 self-center rounded-full bg-groove" />
                <View className="flex-row items-center gap-3 px-5 py-2">
                  <Text role="heading" variant="section" className="flex-1">
                    {title}
                  </Text>
                  <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerClassName="gap-4 px-5 pb-5 pt-2"
            >
              {children}
            </ScrollView>
            {footer && <View className="gap-1 px-5 pb-4">{footer}</View>}
          </Animated.View>
        </Animated.View>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} className="absolute inset-0" />
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  frame: { zIndex: 1, maxHeight: '90%' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.panel,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
