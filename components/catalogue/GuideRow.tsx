import { getThumbnailUrl, type GuideSummary } from '@renolark/contract';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DifficultyMeter } from './DifficultyMeter';
import { formatDuration } from './format';
import { ProfessionalTag } from './ProfessionalTag';

export const GuideRow = memo(function GuideRow({ guide }: { guide: GuideSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      role="link"
      onPress={() => router.push(`/guide/${guide.id}`)}
      className="flex-row items-center gap-3 rounded-card border border-groove bg-panel p-2"
    >
      <Photo url={getThumbnailUrl(guide.imageUrl)} alt="" className="aspect-[4/3] w-1/3 rounded-thumbnail" />
      <View className="flex-1 gap-1">
        <Text variant="item">{guide.title}</Text>
        <View className="flex-row flex-wrap gap-x-3">
          <View className="flex-row items-center gap-1.5">
            <DifficultyMeter difficulty={guide.difficulty} />
            <Text variant="detail" tone="ink-soft">
              {t(`catalogue.difficulties.${guide.difficulty}`)}
            </Text>
          </View>
          <View className="flex-row items-center gap-1.5">
            <Icon name="time-outline" size={16} tone="brass" />
            <Text variant="detail" tone="ink-soft">
              {formatDuration(guide.durationHours)}
            </Text>
          </View>
        </View>
        {guide.proRequired && <ProfessionalTag />}
      </View>
      <View className="-ml-3">
        <Icon name="chevron-forward" size={16} tone="ink-faint" />
      </View>
    </Touchable>
  );
});
