import type { MakeoverSummary } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DashedFrame } from '@/components/ui/DashedFrame';
import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { MakeoverCard } from './MakeoverCard';

export function MakeoverGrid({ makeovers }: { makeovers: MakeoverSummary[] }): ReactElement {
  return (
    <View className="-mx-1.5 flex-row flex-wrap gap-y-4">
      {makeovers.map((summary) => (
        <View key={summary.id} className="w-1/2 px-1.5">
          <MakeoverCard summary={summary} />
        </View>
      ))}
    </View>
  );
}

export function MakeoverGridSkeleton(): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Skeleton className="aspect-[4/3] flex-1" />
      <Skeleton className="aspect-[4/3] flex-1" />
    </View>
  );
}

export function EmptyMakeoverGrid(): ReactElement {
  const { t } = useTranslation();
  return (
    <DashedFrame tone="edge" className="items-center gap-2 p-6">
      <Icon name="camera-outline" size={24} tone="brass" />
      <Text variant="crest" className="text-center">
        {t('makeover.empty.title')}
      </Text>
      <Text variant="detail" tone="ink-soft" className="text-center">
        {t('makeover.empty.message')}
      </Text>
    </DashedFrame>
  );
}
