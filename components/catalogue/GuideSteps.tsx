import type { GuideStep } from '@renolark/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { formatMeasures } from './format';

export function GuideSteps({ label, steps }: { label: string; steps: GuideStep[] }): ReactElement {
  return (
    <View role="list" aria-label={label} className="gap-5">
      {steps.map(({ order, title, text, imageUrl }) => (
        <View key={order} role="listitem" className="flex-row gap-3">
          <View className="min-w-7 items-center gap-2">
            <Text variant="section" tone="brass" isTabular>
              {order}
            </Text>
            <View className="w-px flex-1 bg-groove" />
          </View>
          <View className="flex-1 gap-1 pt-1">
            <Text role="heading" aria-level={3} variant="item">
              {title}
            </Text>
            <Text tone="ink-soft">{formatMeasures(text)}</Text>
            {imageUrl && (
              <Photo url={imageUrl} alt={title} className="mt-2 aspect-[4/3] w-full rounded-card" />
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
