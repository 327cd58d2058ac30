import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { BeforeAfter } from '@/components/makeover/slider/BeforeAfter';
import { IconButton } from '@/components/ui/IconButton';
import { durationsMs } from '@/config/tokens';

interface ResultSliderProps {
  makeoverId: string;
  beforeUrl: string;
  afterUrl: string;
}

export function ResultSlider({ makeoverId, ...imageUrls }: ResultSliderProps): ReactElement {
  const { t } = useTranslation();
  const split = useSharedValue(1);
  const isRevealed = useRef(false);

  function revealResult(): void {
    if (isRevealed.current) return;
    isRevealed.current = true;
    split.set(withTiming(0.5, { duration: durationsMs.reveal, easing: Easing.out(Easing.cubic) }));
  }

  return (
    <View className="aspect-[4/3] w-full overflow-hidden rounded-photo">
      <BeforeAfter {...imageUrls} split={split} onResultLoad={revealResult} />
      <View className="absolute bottom-3 left-3">
        <IconButton
          surface="veil"
          icon="expand-outline"
          label={t('makeover.result.fullScreen')}
          onPress={() => router.push(`/makeover/${makeoverId}/compare`)}
        />
      </View>
    </View>
  );
}
