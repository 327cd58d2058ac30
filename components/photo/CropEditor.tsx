import { PHOTO_ASPECT_RATIO } from '@renolark/contract';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Dock } from '@/components/layout/Dock';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { layout } from '@/config/tokens';
import { useCropDraftPhoto, usePickDraftPhoto } from '@/hooks/makeover/useDraftPhoto';
import { useElementSize } from '@/hooks/useElementSize';
import { useZoomPan } from '@/hooks/useZoomPan';
import { createArrowKeyProps } from '@/utils/keyboard-props';
import { scaleToCover } from '@/utils/crop';
import type { LocalImage } from '@/utils/local-image';
import { ThirdsGrid } from './ThirdsGrid';

const ZOOM_STEP_FACTOR = 1.25;
const ARROW_KEY_STEP_PX = 20;

export function CropEditor({ image, onDone }: { image: LocalImage; onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const crop = useCropDraftPhoto(image);
  const pick = usePickDraftPhoto();
  const [area, handleLayout] = useElementSize();
  const windowWidth = Math.max(1, Math.min(area.width - 2 * layout.gutter, area.height * PHOTO_ASPECT_RATIO));
  const windowSize = { width: windowWidth, height: windowWidth / PHOTO_ASPECT_RATIO };
  const contentSize = scaleToCover(image, windowSize);
  const { transform, style, panBy, zoomBy } = useZoomPan(contentSize, windowSize);
  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pan().onChange((event) => panBy(event.changeX, event.changeY)),
        Gesture.Pinch().onChange((event) => zoomBy(event.scaleChange)),
      ),
    [panBy, zoomBy],
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={handleLayout}
          className="flex-1 items-center justify-center overflow-hidden bg-black"
        >
          <Animated.View style={[{ position: 'absolute' }, contentSize, style]}>
            <Photo url={image.uri} alt={t('photo.alt')} onError={onDone} className="flex-1" />
          </Animated.View>
          <View className="w-full flex-1 bg-scrim" />
          <View className="w-full flex-row">
            <View className="flex-1 bg-scrim" />
            <View
              role="group"
              aria-label={t('photo.crop.area')}
              style={windowSize}
              {...createArrowKeyProps((x, y) => panBy(-x * ARROW_KEY_STEP_PX, -y * ARROW_KEY_STEP_PX))}
            >
              <ThirdsGrid />
            </View>
            <View className="flex-1 bg-scrim" />
          </View>
          <View className="w-full flex-1 bg-scrim" />
        </View>
      </GestureDetector>
      <Dock>
        <View className="mb-2 flex-row items-center gap-2">
          <Text variant="detail" tone="ink-soft" className="flex-1">
            {t('photo.crop.tip')}
          </Text>
          <IconButton
            icon="remove"
            label={t('photo.crop.zoomOut')}
            onPress={() => zoomBy(1 / ZOOM_STEP_FACTOR)}
          />
          <IconButton icon="add" label={t('photo.crop.zoomIn')} onPress={() => zoomBy(ZOOM_STEP_FACTOR)} />
        </View>
        <ErrorBanner error={pick.error ?? crop.error} />
        <Button
          label={t('photo.crop.confirm')}
          busyLabel={crop.isPending && t('photo.crop.saving')}
          onPress={() => crop.mutate(transform.get(), { onSuccess: onDone })}
        />
        <Button
          variant="text"
          label={t('photo.crop.chooseAnother')}
          busyLabel={pick.isPending && t('photo.preparing')}
          onPress={() =>
            pick.mutate(undefined, {
              onSuccess: (outcome) => (outcome === 'ready' || outcome === 'denied') && onDone(),
            })
          }
        />
      </Dock>
    </>
  );
}
