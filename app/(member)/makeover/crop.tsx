import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header } from '@/components/layout/Header';
import { CropEditor } from '@/components/photo/CropEditor';
import { useDraftStore } from '@/stores/makeover-draft';
import { goBack } from '@/utils/navigation';

export default function CropScreen(): ReactElement {
  const { t } = useTranslation();
  const image = useDraftStore((draft) => draft.imageToCrop);
  if (!image) return <Redirect href="/makeover/new" />;
  return (
    <View className="flex-1 bg-canvas">
      <Header isModal title={t('photo.crop.title')} fallbackHref="/makeover/new" />
      <CropEditor key={image.uri} image={image} onDone={() => goBack('/makeover/new')} />
    </View>
  );
}
