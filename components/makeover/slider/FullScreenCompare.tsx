import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnimatedReaction, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Header } from '@/components/layout/Header';
import { ShareButton } from '@/components/makeover/result/ShareButton';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { durationsMs } from '@/config/tokens';
import { useBottomInset } from '@/hooks/useBottomInset';
import { BeforeAfter } from './BeforeAfter';

const VIEW_MODES = ['original', 'split', 'result'] as const;
type ViewMode = (typeof VIEW_MODES)[number];
const SPLIT_BY_VIEW_MODE: Record<ViewMode, number> = { original: 1, split: 0.5, result: 0 };

function ViewModeSwitch({ split }: { split: SharedValue<number> }): ReactElement {
  const { t } = useTranslation();
  const [viewMode, setViewMode] = useState<ViewMode>('split');
  useAnimatedReaction(
    () => VIEW_MODES.find((mode) => SPLIT_BY_VIEW_MODE[mode] === split.get()) ?? 'split',
    (mode, previousMode) => {
      if (mode !== previousMode) scheduleOnRN(setViewMode, mode);
    },
  );
  return (
    <Segments
      options={VIEW_MODES.map((value) => ({ value, label: t(`makeover.compare.${value}`) }))}
      selectedValue={viewMode}
      onSelect={(mode) => split.set(withTiming(SPLIT_BY_VIEW_MODE[mode], { duration: durationsMs.tick }))}
    />
  );
}

interface FullScreenCompareProps {
  makeoverId: string;
  beforeUrl: string;
  afterUrl: string;
}

export function FullScreenCompare({ makeoverId, beforeUrl, afterUrl }: FullScreenCompareProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const split = useSharedValue(SPLIT_BY_VIEW_MODE.split);
  return (
    <View className="flex-1 bg-black">
      <Header isModal title={t('makeover.compare.title')} fallbackHref={`/makeover/${makeoverId}`}>
        <ShareButton imageUrl={afterUrl} />
      </Header>
      <BeforeAfter isZoomable beforeUrl={beforeUrl} afterUrl={afterUrl} split={split} />
      <View className="gap-3 px-5 pt-3" style={{ paddingBottom: bottomInset + 16 }}>
        <Text variant="detail" tone="ink-soft" className="text-center">
          {t('makeover.compare.tip')}
        </Text>
        <ViewModeSwitch split={split} />
      </View>
    </View>
  );
}
