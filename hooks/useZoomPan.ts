import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import type { ZoomTransform } from '@/utils/crop';
import type { Size } from '@/utils/local-image';

const MAX_SCALE = 4;

export interface ZoomPan {
  transform: SharedValue<ZoomTransform>;
  style: AnimatedStyle<ViewStyle>;
  /** Moves the content by pixels. */
  panBy(deltaX: number, deltaY: number): void;
  /** Scales the content around a point of the window, by default its centre. */
  zoomBy(factor: number, focalX?: number, focalY?: number): void;
}

/** Zoom and pan state for `content` that is centred in `window` and must always cover it. */
export function useZoomPan(content: Size, window: Size): ZoomPan {
  const transform = useSharedValue<ZoomTransform>({ scale: 1, offsetX: 0, offsetY: 0 });
  const { width, height } = window;
  const widthRatio = content.width / width;
  const heightRatio = content.height / height;

  const controls = useMemo(() => {
    const applyTransform = (scale: number, offsetX: number, offsetY: number): void => {
      'worklet';
      const limitX = Math.max(0, (widthRatio * scale - 1) / 2);
      const limitY = Math.max(0, (heightRatio * scale - 1) / 2);
      transform.set({
        scale,
        offsetX: clamp(offsetX, -limitX, limitX),
        offsetY: clamp(offsetY, -limitY, limitY),
      });
    };
    const panBy = (deltaX: number, deltaY: number): void => {
      'worklet';
      const { scale, offsetX, offsetY } = transform.get();
      applyTransform(scale, offsetX + deltaX / width, offsetY + deltaY / height);
    };
    const zoomBy = (factor: number, focalX?: number, focalY?: number): void => {
      'worklet';
      const { scale, offsetX, offsetY } = transform.get();
      const newScale = clamp(scale * factor, 1, MAX_SCALE);
      const ratio = newScale / scale;
      const anchorX = focalX === undefined ? 0 : focalX / width - 0.5;
      const anchorY = focalY === undefined ? 0 : focalY / height - 0.5;
      applyTransform(newScale, anchorX + (offsetX - anchorX) * ratio, anchorY + (offsetY - anchorY) * ratio);
    };
    return { panBy, zoomBy };
  }, [transform, width, height, widthRatio, heightRatio]);

  const style = useAnimatedStyle<ViewStyle>(() => {
    const { scale, offsetX, offsetY } = transform.get();
    return { transform: [{ translateX: offsetX * width }, { translateY: offsetY * height }, { scale }] };
  });

  return { transform, style, ...controls };
}
