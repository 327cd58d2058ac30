import type { Guide } from '@renolark/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { DifficultyMeter } from './DifficultyMeter';
import { formatDuration, formatMeasures } from './format';

function Fact({ icon, label, value }: { icon: ReactElement; label: string; value: string }): ReactElement {
  return (
    <View accessible className="min-w-[28%] grow items-center">
      <View className="mb-1 h-5 justify-center">{icon}</View>
      <Text variant="item">{value}</Text>
      <Text variant="fine" tone="ink-faint">
        {label}
      </Text>
    </View>
  );
}

export function GuideFacts({ guide }: { guide: Guide }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      <View className="flex-row flex-wrap gap-3 p-4">
        <Fact
          icon={<DifficultyMeter difficulty={guide.difficulty} />}
          label={t('catalogue.guide.difficulty')}
          value={t(`catalogue.difficulties.${guide.difficulty}`)}
        />
        <Fact
          icon={<Icon name="time-outline" tone="brass" />}
          label={t('catalogue.guide.duration')}
          value={formatDuration(guide.durationHours)}
        />
        <Fact
          icon={<Icon name="list-outline" tone="brass" />}
          label={t('catalogue.guide.stepCount')}
          value={String(guide.steps.length)}
        />
      </View>
      <View className="flex-row gap-2 px-4 py-3">
        <View className="pt-0.5">
          <Icon name="hourglass-outline" size={16} tone="brass" />
        </View>
        <Text variant="detail" tone="ink-soft" className="flex-1">
          {formatMeasures(guide.durationNote)}
        </Text>
      </View>
    </ListCard>
  );
}
