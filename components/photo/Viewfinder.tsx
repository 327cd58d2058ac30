import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCaptureDraftPhoto, type PhotoOutcome } from '@/hooks/makeover/useDraftPhoto';
import { useBottomInset } from '@/hooks/useBottomInset';
import { playHaptic } from '@/utils/haptics';
import { ThirdsGrid } from './ThirdsGrid';

interface ViewfinderProps {
  isFlashOn: boolean;
  onCaptured(outcome: PhotoOutcome): void;
  onOpenLibrary(): void;
  onMountError(): void;
}

export function Viewfinder({
  isFlashOn,
  onCaptured,
  onOpenLibrary,
  onMountError,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const cameraRef = useRef<CameraView>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const capture = useCaptureDraftPhoto(async () =>
    cameraRef.current?.takePictureAsync({ quality: 0.9, imageType: 'jpg' }),
  );
  const canCapture = isCameraReady && !capture.isPending;

  function takePhoto(): void {
    playHaptic('tap');
    capture.mutate(undefined, { onSuccess: onCaptured });
  }

  return (
    <>
      <View className="flex-1 justify-center overflow-hidden">
        {/* The preview has the sensor's 3:4 shape, so the 4:3 window equals the default crop. */}
        <View className="aspect-[3/4] w-full">
          <CameraView
            ref={cameraRef}
            facing="back"
            responsiveOrientationWhenOrientationLocked
            flash={isFlashOn ? 'on' : 'off'}
            onCameraReady={() => setIsCameraReady(true)}
            onMountError={onMountError}
            style={StyleSheet.absoluteFill}
          />
          <View className="flex-1 bg-scrim" />
          <View className="aspect-[4/3] w-full">
            <ThirdsGrid />
          </View>
          <View className="flex-1 bg-scrim" />
        </View>
      </View>
      <View className="gap-5 px-5 pt-3" style={{ paddingBottom: bottomInset + 24 }}>
        <ErrorBanner error={capture.error} />
        <Text variant="detail" tone="ink-soft" className="text-center">
          {t('photo.camera.tip')}
        </Text>
        <View className="flex-row items-center justify-around">
          <IconButton icon="images-outline" label={t('photo.pickFromLibrary')} onPress={onOpenLibrary} />
          <Touchable
            aria-label={t('photo.camera.shutter')}
            disabled={!canCapture}
            onPress={takePhoto}
            className="h-[72px] w-[72px] rounded-full border-2 border-brass-light p-1"
          >
            <View className={`flex-1 rounded-full ${canCapture ? 'bg-brass-light' : 'bg-groove'}`} />
          </Touchable>
          <View className="w-11" />
        </View>
      </View>
    </>
  );
}
