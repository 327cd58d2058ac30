import { BASIC_QUOTA, type PaidPlan } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const FEATURES = [
  { name: 'makeovers', icon: 'camera-outline' },
  { name: 'analyses', icon: 'color-palette-outline' },
  { name: 'quality', icon: 'sparkles-outline' },
  { name: 'chat', icon: 'chatbubble-outline' },
] as const satisfies { name: string; icon: IconName }[];

interface PlanCardProps {
  plan: PaidPlan;
  displayPrice: string | undefined;
  isPriceLoading: boolean;
  isCurrent: boolean;
  isSelected: boolean;
  onSelect(): void;
}

export function PlanCard({
  plan,
  displayPrice,
  isPriceLoading,
  isCurrent,
  isSelected,
  onSelect,
}: PlanCardProps): ReactElement {
  const { t } = useTranslation();
  const accentTone = isSelected ? 'brass' : 'ink-faint';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className={`gap-3 rounded-card border p-4 ${isSelected ? 'border-brass bg-brass-wash' : 'border-groove bg-panel'}`}
    >
      <View className="min-h-[42px] flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="flex-row items-center gap-2">
          <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={24} tone={accentTone} />
          <Text variant="section">{t(`plans.names.${plan}`)}</Text>
        </View>
        {isPriceLoading && (
          <SkeletonGroup>
            <Skeleton className="h-9 w-36" />
          </SkeletonGroup>
        )}
        {displayPrice !== undefined && (
          <Text variant="poster" isTabular>
            {displayPrice}
          </Text>
        )}
      </View>
      <View className="flex-row gap-2">
        <View className="flex-1 gap-1.5">
          {FEATURES.map(({ name, icon }) => (
            <View key={name} className="flex-row items-center gap-3 pl-1">
              <Icon name={icon} size={16} tone={accentTone} />
              <Text variant="detail" className="flex-1">
                {t(`plans.features.${plan}.${name}`, { quota: BASIC_QUOTA })}
              </Text>
            </View>
          ))}
        </View>
        <View className="items-end">
          {displayPrice !== undefined && (
            <Text variant="detail" tone="ink-soft" className="-mt-3">
              {t('plans.perMonth')}
            </Text>
          )}
          {isCurrent && <Tag label={t('plans.yourPlan')} className="mt-auto" />}
        </View>
      </View>
    </Touchable>
  );
}
