import { useCameraPermissions } from 'expo-camera';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header } from '@/components/layout/Header';
import { OpenSettingsButton } from '@/components/photo/OpenSettingsButton';
import { Viewfinder } from '@/components/photo/Viewfinder';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { usePickDraftPhoto, type PhotoOutcome } from '@/hooks/makeover/useDraftPhoto';
import { useOnReconnect } from '@/hooks/useOnReconnect';
import { goBack } from '@/utils/navigation';

function continueWithPhoto(outcome: PhotoOutcome): void {
  if (outcome === 'needs_crop') router.replace('/makeover/crop');
  if (outcome === 'ready') goBack('/makeover/new');
}

export default function CameraScreen(): ReactElement {
  const { t } = useTranslation();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [hasMountError, setHasMountError] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const pick = usePickDraftPhoto();
  const openLibrary = (): void => pick.mutate(undefined, { onSuccess: continueWithPhoto });
  const isCameraUsable = permission?.granted && !hasMountError;
  const problem = hasMountError ? 'missing' : 'denied';
  // The user may have granted access in the phone's settings.
  useOnReconnect(refreshPermission);

  return (
    <View className="flex-1 bg-black">
      <Header isModal title={t('photo.camera.title')} fallbackHref="/makeover/new">
        {isCameraUsable && (
          <IconButton
            icon={isFlashOn ? 'flash' : 'flash-off-outline'}
            label={t(isFlashOn ? 'photo.camera.flashOff' : 'photo.camera.flashOn')}
            onPress={() => setIsFlashOn(!isFlashOn)}
          />
        )}
      </Header>
      <View className="px-5">
        <ErrorBanner error={pick.error} />
        {pick.data === 'denied' && (
          <Banner
            tone="note"
            icon="images-outline"
            title={t('photo.libraryDenied.title')}
            message={t('photo.libraryDenied.message')}
          />
        )}
      </View>
      {isCameraUsable && (
        <Viewfinder
          isFlashOn={isFlashOn}
          onCaptured={continueWithPhoto}
          onOpenLibrary={openLibrary}
          onMountError={() => setHasMountError(true)}
        />
      )}
      {permission && !isCameraUsable && (
        <EmptyState
          icon="camera-outline"
          title={t(`photo.camera.${problem}.title`)}
          message={t(`photo.camera.${problem}.message`)}
          action={{
            variant: 'main',
            icon: 'images-outline',
            label: t('photo.pickFromLibrary'),
            onPress: openLibrary,
          }}
        >
          {!permission.granted && <OpenSettingsButton />}
        </EmptyState>
      )}
    </View>
  );
}
