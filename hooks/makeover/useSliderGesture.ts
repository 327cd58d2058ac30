import { useMemo } from 'react';
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playHaptic } from '@/utils/haptics';
import type { ZoomPan } from '../useZoomPan';

const HANDLE_HIT_RADIUS_PX = 28;
const DOUBLE_TAP_SCALE = 2.5;

/** Drags `split`. When `isZoomable` and zoomed in, only a drag on the handle does, and any other pans. */
export function useSliderGesture(
  split: SharedValue<number>,
  trackWidth: number,
  zoom: ZoomPan,
  isZoomable: boolean,
): ComposedGesture | PanGesture {
  const isDraggingSplit = useSharedValue(true);
  const { transform, panBy, zoomBy } = zoom;

  return useMemo(() => {
    const pan = Gesture.Pan()
      .maxPointers(1)
      .onBegin(({ x }) => {
        isDraggingSplit.set(
          transform.get().scale === 1 || Math.abs(x - split.get() * trackWidth) <= HANDLE_HIT_RADIUS_PX,
        );
      })
      .onChange(({ x, changeX, changeY }) => {
        if (!isDraggingSplit.get()) return panBy(changeX, changeY);
        const newSplit = clamp(x / trackWidth, 0, 1);
        const crossesMidpoint = (split.get() - 0.5) * (newSplit - 0.5) < 0;
        if (crossesMidpoint) scheduleOnRN(playHaptic, 'selection');
        split.set(newSplit);
      });
    // Inline, a vertical drag is left to the page's scroll view.
    if (!isZoomable) return pan.activeOffsetX([-4, 4]).failOffsetY([-12, 12]);

    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      zoomBy(scaleChange, focalX, focalY),
    );
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(HANDLE_HIT_RADIUS_PX)
      .onEnd(({ x, y }) => zoomBy(transform.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, x, y));
    return Gesture.Simultaneous(pan, pinch, doubleTap);
  }, [split, trackWidth, isZoomable, isDraggingSplit, transform, panBy, zoomBy]);
}
