import { PHOTO_ASPECT_RATIO } from '@renolark/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { Photo } from '@/components/ui/Photo';
import { Tag } from '@/components/ui/Tag';
import { colors } from '@/config/tokens';
import { useSliderGesture } from '@/hooks/makeover/useSliderGesture';
import { useElementSize } from '@/hooks/useElementSize';
import { useZoomPan } from '@/hooks/useZoomPan';
import { SliderHandle } from './SliderHandle';

interface BeforeAfterProps {
  beforeUrl: string;
  afterUrl: string;
  /** The fraction of the width, from the left, that shows the original. */
  split: SharedValue<number>;
  isZoomable?: boolean;
  onResultLoad?(): void;
}

/** Fills its parent. When one image is missing, the other is shown alone. */
export function BeforeAfter({
  beforeUrl,
  afterUrl,
  split,
  isZoomable = false,
  onResultLoad,
}: BeforeAfterProps): ReactElement {
  const { t } = useTranslation();
  const [frameSize, handleLayout] = useElementSize();
  const [isBeforeMissing, setIsBeforeMissing] = useState(false);
  const [isAfterMissing, setIsAfterMissing] = useState(false);
  const { width, height } = frameSize;
  const zoom = useZoomPan({ width, height: width / PHOTO_ASPECT_RATIO }, frameSize);
  const { transform } = zoom;
  const gesture = useSliderGesture(split, width, zoom, isZoomable);

  // The clip slides left and its content slides back by the same amount, which needs no layout pass.
  const hiddenWidth = useDerivedValue(() => {
    if (isBeforeMissing) return width;
    return isAfterMissing ? 0 : (1 - split.get()) * width;
  });
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -hiddenWidth.get() }] }));
  const clipContentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: hiddenWidth.get() }] }));

  // Keeps the tags and the line on the picture while it is less tall than the frame.
  const pictureBoundsStyle = useAnimatedStyle(() => {
    const margin = Math.max(0, (height - (width / PHOTO_ASPECT_RATIO) * transform.get().scale) / 2);
    return { top: margin, bottom: margin };
  });
  const overlayStyle = [StyleSheet.absoluteFill, pictureBoundsStyle];

  function handleResultLoad(): void {
    setIsAfterMissing(false);
    onResultLoad?.();
  }

  return (
    <GestureDetector gesture={gesture} touchAction={isZoomable ? 'none' : 'pan-y'}>
      <View collapsable={false} onLayout={handleLayout} className="flex-1 justify-center overflow-hidden">
        <Animated.View style={zoom.style}>
          <Photo
            url={afterUrl}
            alt={t('makeover.result.resultAlt')}
            allowDownscaling={!isZoomable}
            onLoad={handleResultLoad}
            onError={() => setIsAfterMissing(true)}
            className="aspect-[4/3] w-full"
          />
        </Animated.View>
        <Animated.View style={overlayStyle}>
          <Tag label={t('makeover.result.after')} className="absolute right-3 top-3" />
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
          <Animated.View style={[styles.clipContent, clipContentStyle]}>
            <Animated.View style={zoom.style}>
              <Photo
                url={beforeUrl}
                alt={t('photo.alt')}
                allowDownscaling={!isZoomable}
                onLoad={() => setIsBeforeMissing(false)}
                onError={() => setIsBeforeMissing(true)}
                className="aspect-[4/3] w-full"
              />
            </Animated.View>
            <Animated.View style={overlayStyle}>
              <Tag label={t('makeover.result.before')} className="absolute left-3 top-3" />
            </Animated.View>
          </Animated.View>
        </Animated.View>
        {!isBeforeMissing && !isAfterMissing && (
          <Animated.View style={overlayStyle}>
            <SliderHandle split={split} trackWidth={width} />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  clipContent: { flex: 1, justifyContent: 'center', backgroundColor: colors.black },
});
