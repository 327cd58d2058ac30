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
  /** Undefined where no plan can be bought, which leaves a plain card. */
  onSelect: (() => void) | undefined;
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
  const content = (
    <>
      <View className="flex-row flex-wrap items-start justify-between gap-x-2">
        <View className="min-h-[42px] flex-row items-center gap-2">
          {onSelect && (
            <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={24} tone={accentTone} />
          )}
          <Text variant="section">{t(`plans.names.${plan}`)}</Text>
        </View>
        {isPriceLoading && (
          <SkeletonGroup>
            <Skeleton className="mb-4 h-[42px] w-28" />
          </SkeletonGroup>
        )}
        {displayPrice !== undefined && (
          <View className="ml-auto items-end">
            <Text variant="poster" isTabular>
              {displayPrice}
            </Text>
            <Text variant="fine" tone="ink-soft">
              {t('plans.perMonth')}
            </Text>
          </View>
        )}
      </View>
      <View className="gap-1.5">
        {FEATURES.map(({ name, icon }) => (
          <View key={name} className="flex-row items-center gap-3 pl-1">
            <Icon name={icon} size={16} tone={accentTone} />
            <Text variant="detail" className="flex-1">
              {t(`plans.features.${plan}.${name}`, { quota: BASIC_QUOTA })}
            </Text>
          </View>
        ))}
      </View>
      {isCurrent && (
        <Tag tone="ok" label={t('plans.yourPlan')} className="absolute -top-3 left-4 border border-ok" />
      )}
    </>
  );
  const className = `rounded-card border px-4 pb-4 pt-3 ${isCurrent ? 'mt-2' : ''} ${isSelected ? 'border-brass bg-brass-wash' : 'border-groove bg-panel'}`;
  if (!onSelect) return <View className={className}>{content}</View>;
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect} className={className}>
      {content}
    </Touchable>
  );
}
